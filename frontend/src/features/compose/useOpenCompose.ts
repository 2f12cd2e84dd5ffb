import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ensureOnline } from '../../api/connection';
import { showErrorToast } from '../../api/errors';
import { listStudents } from '../../api/generated/sdk.gen';
import type { StudentResponse } from '../../api/generated/types.gen';
import { confirmAction, showToast } from '../../components';
import { toInstant } from '../../i18n/dates';
import { useLanguage } from '../../i18n/language';
import { useAcademy } from '../../session/account';
import { convertStudentsToRecipients } from '../recipients/draft/conversions';
import type { DraftRecipient } from '../recipients/draft/mergeRecipients';
import { useRecipientStore } from '../recipients/draft/recipientStore';
import { createUploadedImage } from './draft/draftImages';
import { discardDraft, hasMessageContent, useDraftStore, type Draft } from './draft/draftStore';
import { buildNotice, findAttendanceNotice, type NoticeStatus } from './notices/buildNotice';

type StoredMessage = { body: string; title: string | null; imageKeys: readonly string[]; createdAt: string };

/** `date` is YYYY-MM-DD in the academy's zone. */
type AttendanceNoticeRequest = { studentIds: readonly string[]; status: NoticeStatus; date: string };

type OpenCompose = {
  openMessage: (message: StoredMessage, recipients?: readonly DraftRecipient[]) => Promise<void>;
  openAttendanceNotice: (request: AttendanceNoticeRequest) => void;
  isLoadingGuardians: boolean;
};

/** Opens the Compose tab with a prepared draft, after asking if that replaces an existing one. */
export function useOpenCompose(): OpenCompose {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const academy = useAcademy();
  const language = useLanguage();
  // A query would pause when the connection drops, and open an outdated notice whenever it returns.
  const rosterRequest = useMutation({ mutationFn: () => listStudents() });

  /** Resolves to false if the user keeps the existing draft. */
  async function openDraft(content: Partial<Draft>, recipients: readonly DraftRecipient[]): Promise<boolean> {
    const hasDraft =
      hasMessageContent(useDraftStore.getState()) || useRecipientStore.getState().recipients.length > 0;
    if (hasDraft) {
      const isConfirmed = await confirmAction({
        title: t('compose.replaceDraft.title'),
        message: t('compose.replaceDraft.message'),
        confirmLabel: t('compose.replaceDraft.confirm'),
        cancelLabel: t('compose.replaceDraft.cancel'),
        isDestructive: true,
      });
      if (!isConfirmed) return false;
    }
    discardDraft();
    useDraftStore.setState(content);
    useRecipientStore.getState().replaceRecipients(recipients);
    navigation.navigate('Tabs', { screen: 'Compose' }, { pop: true });
    return true;
  }

  async function openMessage(
    message: StoredMessage,
    recipients: readonly DraftRecipient[] = [],
  ): Promise<void> {
    const images = message.imageKeys.map(createUploadedImage);
    const notice = findAttendanceNotice(message.body, new Date(message.createdAt), academy);
    await openDraft({ body: message.body, title: message.title ?? '', images, notice }, recipients);
  }

  async function draftAttendanceNotice(
    { studentIds, status, date }: AttendanceNoticeRequest,
    roster: readonly StudentResponse[],
  ): Promise<void> {
    const requestedIds = new Set(studentIds);
    const reachableStudents = roster.filter(
      ({ id, guardians }) => requestedIds.has(id) && guardians.length > 0,
    );
    const unreachableCount = requestedIds.size - reachableStudents.length;
    if (reachableStudents.length === 0) {
      showToast({ kind: 'error', message: t('compose.noGuardianNumber', { count: unreachableCount }) });
      return;
    }

    const notice = buildNotice(
      { kind: 'attendance', status, date: toInstant(date, academy.utcOffset) },
      { academy, language },
    );
    const isOpened = await openDraft(notice, convertStudentsToRecipients(reachableStudents));
    if (isOpened && unreachableCount > 0) {
      showToast({ kind: 'info', message: t('compose.studentsLeftOut', { count: unreachableCount }) });
    }
  }

  function openAttendanceNotice(request: AttendanceNoticeRequest): void {
    if (!ensureOnline()) return;
    // These callbacks run only for the latest call, so a double tap opens one draft.
    rosterRequest.mutate(undefined, {
      onSuccess: ({ data: roster }) => void draftAttendanceNotice(request, roster),
      onError: (error) => showErrorToast(error),
    });
  }

  return { openMessage, openAttendanceNotice, isLoadingGuardians: rosterRequest.isPending };
}
