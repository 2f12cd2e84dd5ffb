import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ensureOnline } from '../../api/connection';
import {
  BottomSheet,
  Button,
  ButtonRow,
  confirmAction,
  Screen,
  showToast,
  TabHeader,
  TextButton,
  useModal,
} from '../../components';
import { OfflineBanner } from '../../queryStates/OfflineBanner';
import { useAcademy } from '../../session/account';
import { RecipientBar } from '../recipients/RecipientBar';
import { useRecipientStore } from '../recipients/draft/recipientStore';
import { ScheduleForm } from './ScheduleForm';
import { findDraftProblem } from './draft/draftRules';
import { discardDraft, hasMessageContent, useDraftStore } from './draft/draftStore';
import type { BodyInputHandle } from './editor/BodyInput';
import { EditorToolbar } from './editor/EditorToolbar';
import { MessageEditor } from './editor/MessageEditor';
import { NoticeChips } from './notices/NoticeChips';

function ClearButton(): ReactElement | null {
  const { t } = useTranslation();
  const hasContent = useDraftStore(hasMessageContent);
  const hasRecipients = useRecipientStore((state) => state.recipients.length > 0);

  async function confirmClear(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('compose.clearDraft.title'),
      message: t('compose.clearDraft.message'),
      confirmLabel: t('common.clear'),
      cancelLabel: t('compose.clearDraft.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) discardDraft();
  }

  return hasContent || hasRecipients ? <TextButton label={t('common.clear')} onPress={confirmClear} /> : null;
}

/** Subscribes to no draft state, so that a keystroke re-renders the editor and not the recipients. */
export function ComposeScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const academy = useAcademy();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const scheduleSheet = useModal();
  const bodyInputRef = useRef<BodyInputHandle>(null);

  /** Runs `action` if the draft can be sent, and otherwise shows the validation error. */
  function continueIfSendable(action: () => void): void {
    if (!ensureOnline()) return;
    Keyboard.dismiss();
    const problem = findDraftProblem(
      useDraftStore.getState(),
      useRecipientStore.getState().recipients,
      academy,
    );
    if (problem) showToast({ kind: 'error', message: t(`compose.problems.${problem}`) });
    else action();
  }

  function openReview(requestedAt: string | null): void {
    navigation.navigate('Review', { requestedAt });
  }

  // The toolbar moves to the pinned footer while the keyboard could cover the end of the editor.
  const toolbar = <EditorToolbar onInsertText={(text) => bodyInputRef.current?.insertAtCursor(text)} />;

  return (
    <Screen
      isScrollable
      banner={<OfflineBanner />}
      header={<TabHeader title={t('compose.title')} action={<ClearButton />} />}
      footer={
        <>
          {isKeyboardVisible && toolbar}
          <ButtonRow>
            <Button
              variant="secondary"
              icon="clock"
              label={t('compose.schedule')}
              onPress={() => continueIfSendable(scheduleSheet.open)}
            />
            <Button
              icon="send"
              label={t('compose.sendNow')}
              onPress={() => continueIfSendable(() => openReview(null))}
            />
          </ButtonRow>
        </>
      }
    >
      <RecipientBar />
      <NoticeChips />
      <MessageEditor bodyInputRef={bodyInputRef} toolbar={!isKeyboardVisible && toolbar} />
      <BottomSheet {...scheduleSheet.props} title={t('compose.scheduleSheet.title')}>
        <ScheduleForm
          initialRequestedAt={null}
          onSubmit={(requestedAt) => scheduleSheet.closeThen(() => openReview(requestedAt))}
        />
      </BottomSheet>
    </Screen>
  );
}
