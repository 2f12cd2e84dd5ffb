import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Row, RowGroup, StatusPill } from '../../../components';
import { useRecipientStore } from '../../recipients/draft/recipientStore';
import { MessageBubble } from '../MessageBubble';
import { useDraftStore } from '../draft/draftStore';
import type { NoticeConflict } from '../notices/noticeConflicts';

type Props = { conflicts: readonly NoticeConflict[] };

function ConflictRow({ conflict }: { conflict: NoticeConflict }): ReactElement {
  const { t } = useTranslation();

  switch (conflict.reason) {
    case 'status':
      return <Row label={conflict.name} trailing={<StatusPill status={conflict.status} />} />;
    case 'noClass':
      return <Row label={conflict.name} value={t('compose.conflicts.noClass')} />;
    case 'laterClass':
      return (
        <Row label={conflict.name} value={t('compose.conflicts.laterClass', { time: conflict.startTime })} />
      );
  }
}

export function NoticeConflictList({ conflicts }: Props): ReactElement {
  const { t } = useTranslation();
  const body = useDraftStore((draft) => draft.body);

  return (
    <>
      <Notice tone="warning" message={t('compose.conflicts.message', { count: conflicts.length })} />
      <RowGroup>
        {conflicts.map((conflict) => (
          <ConflictRow key={conflict.studentId} conflict={conflict} />
        ))}
      </RowGroup>
      <MessageBubble body={body} title={null} images={[]} />
    </>
  );
}

export function NoticeConflictActions({
  conflicts,
  onAccept,
}: Props & { onAccept: () => void }): ReactElement {
  const { t } = useTranslation();

  /** Removes by guardian id, so that a shared number still gets the notice about a sibling. */
  function removeStudents(): void {
    const { entries, removeGuardians } = useRecipientStore.getState();
    const removedIds = new Set(conflicts.map(({ studentId }) => studentId));
    const removedEntries = entries.filter(({ studentIds }) => studentIds.some((id) => removedIds.has(id)));
    removeGuardians(removedEntries.flatMap(({ guardianIds }) => guardianIds));
  }

  return (
    <>
      <Button label={t('compose.conflicts.leaveOut')} onPress={removeStudents} />
      <Button variant="neutral" label={t('compose.conflicts.keep')} onPress={onAccept} />
    </>
  );
}
