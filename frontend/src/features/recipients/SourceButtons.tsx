import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, showToast, useModal } from '../../components';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { NumberSheet } from './NumberSheet';

export function SourceButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contacts } = useServices();
  const numberSheet = useModal();

  // The tap requests the permission. The picker only reads it, and explains a denial.
  async function openContactPicker(): Promise<void> {
    try {
      await contacts.requestPermission();
      navigation.navigate('ContactPicker');
    } catch {
      showToast({ kind: 'error', message: t('recipients.contactPicker.openFailed') });
    }
  }

  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <View>
      <View style={styles.row}>
        <Button
          {...buttonProps}
          icon="users"
          label={t('recipients.guardianPicker.title')}
          onPress={() => navigation.navigate('GuardianPicker')}
        />
        <Button
          {...buttonProps}
          icon="book"
          label={t('recipients.contactPicker.title')}
          onPress={() => void openContactPicker()}
        />
        <Button
          {...buttonProps}
          icon="hash"
          label={t('recipients.number.button')}
          onPress={numberSheet.open}
        />
      </View>
      <NumberSheet sheet={numberSheet} onComplete={numberSheet.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
