import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BatchResponse, RecipientResponse } from '../../api/generated/types.gen';
import {
  BottomSheet,
  Button,
  ButtonRow,
  Divider,
  Notice,
  useModal,
  type ModalController,
} from '../../components';
import { MessageBubble } from '../compose/MessageBubble';
import { useOpenCompose } from '../compose/useOpenCompose';
import { RecipientSummary } from './RecipientRow';

type RecipientSheetController = {
  modal: ModalController;
  recipient: RecipientResponse | undefined;
  openRecipient: (recipient: RecipientResponse) => void;
};

/** The open recipient follows its row in `recipients`, and stays as tapped if the row leaves that list. */
export function useRecipientSheet(recipients: readonly RecipientResponse[]): RecipientSheetController {
  const modal = useModal();
  const [tappedRecipient, setTappedRecipient] = useState<RecipientResponse>();
  const { open } = modal;
  const openRecipient = useCallback(
    (recipient: RecipientResponse) => {
      setTappedRecipient(recipient);
      open();
    },
    [open],
  );
  const recipient = recipients.find(({ id }) => id === tappedRecipient?.id) ?? tappedRecipient;
  return { modal, recipient, openRecipient };
}

type Props = Pick<RecipientSheetController, 'modal' | 'recipient'> & { batch: BatchResponse | undefined };

export function RecipientSheet({ modal, recipient, batch }: Props): ReactElement {
  const { t } = useTranslation();
  const { openMessage } = useOpenCompose();
  return (
    <BottomSheet {...modal.props} testID="recipient-sheet">
      {recipient && batch && (
        <>
          <RecipientSummary recipient={recipient} />
          {batch.state === 'sending' && recipient.status === 'scheduled' && (
            <Notice message={t('history.recipient.awaitingResult')} />
          )}
          <Divider />
          <MessageBubble
            body={recipient.renderedBody}
            title={batch.title}
            images={batch.imageKeys.map((key) => ({ key }))}
          />
          <ButtonRow>
            <Button variant="neutral" label={t('common.close')} onPress={modal.close} />
            <Button
              variant="secondary"
              label={t('history.useAgain')}
              onPress={() => modal.closeThen(() => openMessage(batch))}
            />
          </ButtonRow>
        </>
      )}
    </BottomSheet>
  );
}
