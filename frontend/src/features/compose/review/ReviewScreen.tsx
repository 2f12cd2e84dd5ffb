import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ensureOnline } from '../../../api/connection';
import { isRetryableError } from '../../../api/errors';
import {
  BackHeader,
  BottomSheet,
  Button,
  EmptyState,
  ErrorState,
  Notice,
  Row,
  RowGroup,
  Screen,
  useModal,
} from '../../../components';
import type { RootScreenProps } from '../../../navigation/routes';
import { OfflineBanner } from '../../../queryStates/OfflineBanner';
import { useAcademy } from '../../../session/account';
import { useRecipientStore } from '../../recipients/draft/recipientStore';
import { ScheduleForm } from '../ScheduleForm';
import { findDraftProblem } from '../draft/draftRules';
import { useDraftStore } from '../draft/draftStore';
import { excludeAcceptedConflicts, type NoticeConflict } from '../notices/noticeConflicts';
import { ConfirmButton } from './ConfirmButton';
import { DuplicatesCard } from './DuplicatesCard';
import { NoticeConflictActions, NoticeConflictList } from './NoticeConflicts';
import { PreviewCard } from './PreviewCard';
import { PreviewError } from './PreviewError';
import { ReviewSkeleton } from './ReviewSkeleton';
import { SendTimeCard } from './SendTimeCard';
import { useResultNavigation } from './useResultNavigation';
import { useReviewedBatch } from './useReviewedBatch';
import { useSendBatch } from './useSendBatch';

export function ReviewScreen({ route, navigation }: RootScreenProps<'Review'>): ReactElement {
  const { requestedAt } = route.params;
  const { t } = useTranslation();
  const academy = useAcademy();
  const draft = useDraftStore();
  const recipients = useRecipientStore((state) => state.recipients);
  const scheduleSheet = useModal();
  const [isIncludingDuplicates, setIsIncludingDuplicates] = useState(false);
  const [acceptedConflicts, setAcceptedConflicts] = useState<NoticeConflict[]>([]);

  const problem = findDraftProblem(draft, recipients, academy);
  const isUploading = draft.images.some((image) => image.status !== 'uploaded');
  const { query: review, verifyReview } = useReviewedBatch(requestedAt, problem === null && !isUploading);

  const reviewed = problem || isUploading || review.isError ? undefined : review.data;
  const selection = isIncludingDuplicates ? reviewed?.withDuplicates : reviewed?.withoutDuplicates;
  const conflicts = excludeAcceptedConflicts(reviewed?.noticeConflicts ?? [], acceptedConflicts);

  // The preview runs the same validation as a send, so refetching it displays the error of a rejected send.
  const {
    send,
    isSending,
    sentBatch,
    isOutdated,
    error: sendError,
  } = useSendBatch(conflicts.length > 0 ? undefined : selection, {
    verifyReview,
    onValidationError: review.refetch,
  });
  useResultNavigation({ isSending, sentBatch, errors: [sendError, review.error] });

  function changeTime(newRequestedAt: string | null): void {
    scheduleSheet.close();
    navigation.setParams({ requestedAt: newRequestedAt });
  }

  function renderContent(): ReactElement {
    if (problem) {
      const message = t(`compose.problems.${problem}`);
      return (
        <EmptyState icon="alert-circle" tone="warning" title={t('compose.repair.title')} message={message} />
      );
    }
    if (review.isPaused && !reviewed) return <ErrorState isOffline onRetry={ensureOnline} />;
    if (review.error && !review.isFetching) {
      return <PreviewError error={review.error} onRetry={review.refetch} onChangeTime={scheduleSheet.open} />;
    }
    if (!reviewed) return <ReviewSkeleton isUploading={isUploading} />;
    if (conflicts.length > 0) return <NoticeConflictList conflicts={conflicts} />;

    const { preview } = selection ?? reviewed.withDuplicates;
    return (
      <>
        <SendTimeCard
          preview={preview}
          isSendNow={requestedAt === null}
          disabled={isSending}
          onChange={scheduleSheet.open}
        />
        <DuplicatesCard
          preview={reviewed.withDuplicates.preview}
          isIncluded={isIncludingDuplicates}
          disabled={isSending}
          onChange={setIsIncludingDuplicates}
        />
        <PreviewCard preview={preview} />
        <RowGroup>
          <Row
            icon="users"
            label={t('compose.review.recipients')}
            value={t('compose.review.recipientCount', { total: selection?.preview.recipientCount ?? 0 })}
          />
          <Row
            icon="message-square"
            label={t('compose.review.type')}
            value={t('compose.review.typeValue', { type: preview.type, count: preview.byteCount })}
          />
        </RowGroup>
      </>
    );
  }

  function renderFooter(): ReactElement {
    if (!reviewed) {
      return (
        <Button
          variant="neutral"
          label={t('compose.review.editMessage')}
          onPress={() => navigation.goBack()}
        />
      );
    }
    if (conflicts.length > 0) {
      return (
        <NoticeConflictActions
          conflicts={conflicts}
          onAccept={() => setAcceptedConflicts(reviewed.noticeConflicts)}
        />
      );
    }
    return <ConfirmButton preview={selection?.preview} isSending={isSending} onPress={send} />;
  }

  return (
    <Screen
      isScrollable
      banner={<OfflineBanner />}
      header={<BackHeader title={t('compose.review.title')} />}
      footer={
        <>
          {isOutdated && <Notice tone="warning" message={t('compose.review.outdated')} />}
          {renderFooter()}
        </>
      }
    >
      {isRetryableError(sendError) && <Notice tone="warning" message={t('compose.review.unconfirmed')} />}
      {renderContent()}
      <BottomSheet {...scheduleSheet.props} title={t('compose.scheduleSheet.title')}>
        <ScheduleForm
          initialRequestedAt={requestedAt}
          onSubmit={changeTime}
          onSendNow={requestedAt ? () => changeTime(null) : undefined}
        />
      </BottomSheet>
    </Screen>
  );
}
