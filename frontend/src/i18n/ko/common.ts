import type { common as english } from '../en/common';

export const common: typeof english = {
  back: '뒤로',
  cancel: '취소',
  clear: '지우기',
  clearSearch: '검색어 지우기',
  close: '닫기',
  deselectAll: '전체 해제',
  done: '완료',
  loading: '불러오는 중',
  noConnection: '인터넷에 연결되어 있지 않아요',
  openSettings: '설정 열기',
  removeItem: '{{label}} 삭제',
  retry: '다시 시도',
  selectAll: '전체 선택',
  undo: '되돌리기',
  loadError: {
    title: '불러오지 못했어요',
    message: '잠시 후 다시 시도해 주세요.',
    offlineTitle: '오프라인 상태예요',
    offlineMessage: 'Wi-Fi나 모바일 데이터를 확인해 주세요.',
  },
  noResults: {
    title: '검색 결과가 없어요',
    message: '검색어(“{{query}}”)를 확인하거나 더 짧게 입력해 보세요.',
  },
  offline: {
    banner: '오프라인 · 연결을 확인해 주세요',
    bannerWithTime: '오프라인 · {{time}} 기준 목록이에요',
  },
  status: {
    arrived: '등원',
    left: '하원',
    late: '지각',
    absent: '결석',
    notPresent: '미등원',
    scheduled: '예약',
    sent: '성공',
    failed: '실패',
    cancelled: '취소',
  },
  tabs: { home: '홈', compose: '문자 작성', schedule: '예약', history: '발송 내역', settings: '설정' },
};
