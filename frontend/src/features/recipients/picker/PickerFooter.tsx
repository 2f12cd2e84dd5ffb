import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';
import { OverLimitNotice } from '../OverLimitNotice';
import type { DraftRecipient } from '../draft/mergeRecipients';
import { useRecipientStore } from '../draft/recipientStore';
import { buildPickerChange, type PickerSource } from './pickerChange';

type Props = { source: PickerSource; selectedEntries: readonly DraftRecipient[] };

/** Applies a picker's selection to the draft. Until its button is pressed, going back changes nothing. */
export function PickerFooter({ source, selectedEntries }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentEntries = useRecipientStore((state) => state.entries);
  const replaceRecipients = useRecipientStore((state) => state.replaceRecipients);
  const change = buildPickerChange(currentEntries, source, selectedEntries);
  const isSelectionRequired = selectedEntries.length === 0 && !change.hasRemovals;

  function getLabel(): string {
    if (isSelectionRequired) return t(`recipients.${source}Picker.prompt`);
    if (change.hasRemovals) return t('recipients.update');
    if (change.addedCount === 0) return t('common.done');
    return t(`recipients.${source}Picker.add`, { count: change.addedCount });
  }

  function applySelection(): void {
    replaceRecipients(change.entries);
    navigation.navigate('Tabs', { screen: 'Compose' }, { pop: true });
  }

  return (
    <>
      <OverLimitNotice excessCount={change.excessCount} />
      <Button
        label={getLabel()}
        disabled={isSelectionRequired || change.excessCount > 0}
        onPress={applySelection}
      />
    </>
  );
}
