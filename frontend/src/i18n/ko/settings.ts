import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: '설정',
  roles: { admin: '관리자', staff: '직원' },
  academy: {
    title: '학원',
    sendingWindow: '발송 가능 시간',
    weekendSending: '주말 발송',
    on: '허용',
    off: '안 함',
    mms: 'MMS',
    subscribed: '가입',
    notSubscribed: '미가입',
    senderNumber: '발신 번호',
    timeZone: '시간대',
    seoul: '서울',
    footnotes: {
      admin: '학원 설정은 학원 관리 페이지에서 바꿀 수 있어요.',
      staff: '학원 설정은 관리자가 바꿀 수 있어요.',
    },
  },
  app: { title: '앱', language: '언어', version: '버전' },
  languages: { system: '휴대폰 설정과 같게', en: 'English', ko: '한국어' },
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '이 휴대폰에 저장된 목록과 작성 중인 문자가 지워져요. 예약한 문자는 그대로 발송돼요.',
  },
};
