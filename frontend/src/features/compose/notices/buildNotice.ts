import { i18n, type Language } from '../../../i18n';
import { createDateFormatter } from '../../../i18n/dates';

export const NOTICE_KINDS = ['attendance', 'closure', 'exam', 'announcement'] as const;
export type NoticeKind = (typeof NOTICE_KINDS)[number];

export const NOTICE_STATUSES = ['absent', 'late', 'arrived', 'left', 'notPresent'] as const;
export type NoticeStatus = (typeof NOTICE_STATUSES)[number];

export type NoticeInput =
  | { kind: 'attendance'; status: NoticeStatus; date: Date }
  | { kind: 'closure'; startDate: Date; endDate: Date | null }
  | { kind: 'exam'; startsAt: Date }
  | { kind: 'announcement'; details: string };

export type NoticeText = { notice: NoticeInput; title: string; body: string };

type NoticeAcademy = { name: string; utcOffset: string };
type NoticeContext = { academy: NoticeAcademy; language: Language };

const NOTICE_LANGUAGES: Language[] = ['ko', 'en'];

function buildSentence(input: NoticeInput, { academy, language }: NoticeContext): string {
  const t = i18n.getFixedT(language);
  const { formatShortDate, formatTime } = createDateFormatter(language, academy.utcOffset);

  switch (input.kind) {
    case 'attendance':
      return t(`compose.noticeText.attendance.${input.status}`, { date: formatShortDate(input.date) });
    case 'closure': {
      const startDate = formatShortDate(input.startDate);
      const endDate = formatShortDate(input.endDate ?? input.startDate);
      return startDate === endDate
        ? t('compose.noticeText.closureDay', { date: startDate })
        : t('compose.noticeText.closureRange', { startDate, endDate });
    }
    case 'exam':
      return t('compose.noticeText.exam', {
        date: formatShortDate(input.startsAt),
        time: formatTime(input.startsAt),
      });
    case 'announcement':
      return `${t('compose.noticeText.announcement')}\n${input.details.trim()}`;
  }
}

/** A notice gives dates and never a relative day, because the send may move to another day. */
export function buildNotice(input: NoticeInput, context: NoticeContext): NoticeText {
  return {
    notice: input,
    title: i18n.getFixedT(context.language)(`compose.noticeTitle.${input.kind}`),
    body: `[${context.academy.name}] ${buildSentence(input, context)}`,
  };
}

/** A batch stores only its text, so this recognizes a ready-made attendance notice about `date` in `body`. */
export function findAttendanceNotice(body: string, date: Date, academy: NoticeAcademy): NoticeInput | null {
  const candidates = NOTICE_STATUSES.map((status): NoticeInput => ({ kind: 'attendance', status, date }));
  const isInBody = (input: NoticeInput): boolean =>
    NOTICE_LANGUAGES.some((language) => body.includes(buildSentence(input, { academy, language })));
  return candidates.find(isInBody) ?? null;
}

/** Whether `body` gives `date` as a notice does, in either language. */
export function containsNoticeDate(body: string, date: Date, utcOffset: string): boolean {
  return NOTICE_LANGUAGES.some((language) =>
    body.includes(createDateFormatter(language, utcOffset).formatShortDate(date)),
  );
}
