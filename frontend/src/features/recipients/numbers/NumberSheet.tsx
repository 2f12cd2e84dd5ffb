import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod/v3';

import { BottomSheet, Button, type ModalController, Notice, TextField } from '../../../components';
import { spacing } from '../../../theme';
import { createManualRecipient } from '../draft/conversions';
import { countExcessRecipients, MAX_RECIPIENTS } from '../draft/mergeRecipients';
import { useRecipientStore } from '../draft/recipientStore';
import { parsePhoneList } from './parsePhoneList';

type Props = {
  sheet: ModalController;
  /** Called once every entry has been added. */
  onComplete: () => void;
};

const phoneListSchema = z
  .string()
  .transform(parsePhoneList)
  .refine(({ phones }) => phones.length > 0);

export function NumberSheet({ sheet, onComplete }: Props): ReactElement {
  const { t } = useTranslation();
  const [addedCount, setAddedCount] = useState(0);
  const { control, clearErrors, handleSubmit, reset, setError, setFocus, setValue } = useForm({
    defaultValues: { numbers: '' },
    reValidateMode: 'onSubmit',
  });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    control,
    name: 'numbers',
    rules: { validate: (text) => phoneListSchema.safeParse(text).success || t('recipients.number.invalid') },
  });

  function addNumbers({ numbers }: { numbers: string }): void {
    const { phones, invalidEntries } = phoneListSchema.parse(numbers);
    const { entries, addRecipients } = useRecipientStore.getState();
    const addedEntries = phones.map(createManualRecipient);
    const excessCount = countExcessRecipients([...entries, ...addedEntries]);
    if (excessCount > 0) {
      setError('numbers', { message: t('recipients.overLimit', { limit: MAX_RECIPIENTS, excessCount }) });
      return;
    }

    addRecipients(addedEntries);
    if (invalidEntries.length > 0) {
      setAddedCount(phones.length);
      setValue('numbers', invalidEntries.join('\n'));
      setError('numbers', { message: t('recipients.number.invalid') });
      return;
    }
    setAddedCount(0);
    reset();
    onComplete();
  }

  function changeText(text: string): void {
    onChange(text);
    clearErrors();
    setAddedCount(0);
  }

  return (
    <BottomSheet {...sheet.props} title={t('recipients.number.title')} onShown={() => setFocus('numbers')}>
      <View style={styles.form}>
        {addedCount > 0 && (
          <Notice tone="success" message={t('recipients.number.added', { count: addedCount })} />
        )}
        <TextField
          ref={ref}
          label={t('recipients.number.label')}
          placeholder={t('recipients.number.placeholder')}
          hint={t('recipients.number.hint')}
          error={fieldState.error?.message}
          value={value}
          onChangeText={changeText}
          keyboardType="phone-pad"
          autoComplete="off"
          multiline
          style={styles.input}
        />
        <Button
          label={t('recipients.number.add')}
          disabled={value.trim() === ''}
          onPress={() => void handleSubmit(addNumbers)()}
        />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  input: { maxHeight: 120 },
});
