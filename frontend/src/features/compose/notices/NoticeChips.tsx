import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Chip, ChipRow, useModal } from '../../../components';
import { useDraftStore } from '../draft/draftStore';
import { NoticeForm } from './NoticeForm';
import { NOTICE_KINDS, type NoticeKind, type NoticeText } from './buildNotice';

export function NoticeChips(): ReactElement {
  const { t } = useTranslation();
  const selectedKind = useDraftStore((draft) => draft.notice?.kind);
  const [openedKind, setOpenedKind] = useState<NoticeKind>('attendance');
  const sheet = useModal();

  function openSheet(kind: NoticeKind): void {
    setOpenedKind(kind);
    sheet.open();
  }

  function applyNotice(notice: NoticeText): void {
    sheet.closeThen(() => useDraftStore.setState(notice));
  }

  return (
    <>
      <ChipRow>
        {NOTICE_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`compose.notices.${kind}`)}
            isSelected={kind === selectedKind}
            onPress={() => openSheet(kind)}
          />
        ))}
      </ChipRow>
      <BottomSheet {...sheet.props} title={t(`compose.noticeTitle.${openedKind}`)}>
        <NoticeForm key={openedKind} kind={openedKind} onSubmit={applyNotice} />
      </BottomSheet>
    </>
  );
}
