import type { history as english } from '../en/history';

export const history: typeof english = {
  latest: '최근 발송',
  useAgain: '다시 사용',
  calendar: {
    previousMonth: '이전 달',
    nextMonth: '다음 달',
    today: '오늘',
  },
  batch: {
    recipientCount_one: '{{count, number}}명',
    recipientCount_other: '{{count, number}}명',
    author: '{{name}}',
    sending: '발송 중',
    done: '발송 완료',
  },
  counts: {
    sent: '성공 {{count, number}}',
    failed: '실패 {{count, number}}',
    scheduled: '예약 {{count, number}}',
    waiting: '대기 {{count, number}}',
  },
  empty: {
    title: '이달에 보낸 문자가 없어요',
    message: '문자를 보내면 결과를 여기에서 볼 수 있어요.',
  },
  filters: {
    all: '전체 {{count, number}}',
    sent: '성공 {{count, number}}',
    failed: '실패 {{count, number}}',
    scheduled: '예약 {{count, number}}',
  },
  day: {
    emptyTitle: '이날은 문자가 없어요',
    emptyMessage: '숫자나 점이 있는 날을 골라 보세요.',
    noResults: {
      sent: '성공한 문자가 없어요',
      failed: '실패한 문자가 없어요',
      scheduled: '예약된 문자가 없어요',
    },
    noResultsMessage: '다른 문자는 전체에서 볼 수 있어요.',
    showAll: '전체 보기',
    offlineRemainder: '오프라인 상태예요. 연결되면 나머지를 볼 수 있어요.',
    pageError: '나머지 목록을 불러오지 못했어요.',
  },
  recipient: {
    awaitingResult: '발송이 시작됐어요. 통신사에서 결과가 오면 여기에 보여요.',
  },
  failReasons: {
    invalidNumber: '없는 번호예요',
    unreachable: '전원이 꺼졌거나 연결되지 않아요',
    blocked: '수신이 차단됐어요',
    rejected: '통신사가 거부했어요',
    guardianInactive: '지금은 보호자 번호가 아니에요',
    mmsNotSubscribed: '학원이 MMS에 가입되어 있지 않아요',
    gatewayUnavailable: '문자 서비스에 연결하지 못했어요',
    outcomeUnknown: '발송이 끊겼지만 도착했을 수 있어요',
    noDeliveryReport: '확인되지 않았지만 도착했을 수 있어요',
  },
  resend: {
    button: '{{count, number}}명 재발송',
    title: '재발송 전에 확인해 주세요',
    nothingToResend: '재발송할 문자가 남아 있지 않아요.',
    nobodyToResendTo: '재발송할 사람이 없어요',
    moreNames: '{{names}} 외 {{count, number}}명',
    uncertain_one: '이미 도착했을 수 있어요. 재발송하면 같은 문자를 두 번 받을 수 있어요: {{names}}',
    uncertain_other:
      '{{count, number}}명에게는 이미 도착했을 수 있어요. 재발송하면 같은 문자를 두 번 받을 수 있어요: {{names}}',
    unlisted: '학생 명단에 없어서 제외했어요: {{names}}',
    resent: '같은 문자를 이미 다시 보냈거나 예약해서 제외했어요: {{names}}',
    confirmedOnly: '받지 못한 {{count, number}}명에게만 재발송',
    includeUncertain_one: '그래도 재발송',
    includeUncertain_other: '그래도 {{count, number}}명에게 재발송',
  },
};
