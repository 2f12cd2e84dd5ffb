import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, showToast, useModal, useScaledWidth } from '../../components';
import { useServices } from '../../services';
import { spacing } from '../../theme';
import { NumberSheet } from './numbers/NumberSheet';

/** On a narrower screen the three buttons fit in one row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 375;

export function SourceButtons(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { contacts } = useServices();
  const numberSheet = useModal();
  const hasIcons = useScaledWidth() >= MIN_WIDTH_FOR_ICONS;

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
          icon={hasIcons ? 'users' : undefined}
          label={t('recipients.guardianPicker.title')}
          onPress={() => navigation.navigate('GuardianPicker')}
        />
        <Button
          {...buttonProps}
          icon={hasIcons ? 'book' : undefined}
          label={t('recipients.contactPicker.title')}
          onPress={() => void openContactPicker()}
        />
        <Button
          {...buttonProps}
          icon={hasIcons ? 'hash' : undefined}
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
