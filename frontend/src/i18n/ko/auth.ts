import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  title: '까치에 로그인',
  subtitle: '학원 출결과 보호자 문자를 한곳에서 관리해요.',
  academyCode: '학원 코드',
  username: '아이디',
  password: '비밀번호',
  showPassword: '비밀번호 보기',
  hidePassword: '비밀번호 숨기기',
  submit: '로그인',
  footnote: '계정은 학원 관리자가 발급해요.',
  required: {
    academyCode: '학원 코드를 입력해 주세요.',
    username: '아이디를 입력해 주세요.',
    password: '비밀번호를 입력해 주세요.',
  },
};
