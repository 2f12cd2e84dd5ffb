import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Chip, RemovableChip, Text, TextButton, useIsCompact } from '../../components';
import { colors, spacing } from '../../theme';
import { OverLimitNotice } from './OverLimitNotice';
import { SourceButtons } from './SourceButtons';
import { countExcessRecipients } from './draft/mergeRecipients';
import { useRecipientStore } from './draft/recipientStore';
import { useLabelledRecipients } from './draft/useLabelledRecipients';

/** Includes the "+N more" chip. */
const MAX_CHIP_COUNT = 4;
/** In a compact window each chip takes a line, and four would push the editor off the screen. */
const COMPACT_MAX_CHIP_COUNT = 2;

/** Memoized, so that a keystroke in the message body renders no chip. */
export const RecipientBar = memo(function RecipientBar(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipients = useLabelledRecipients();
  const mergedCount = useRecipientStore((state) => state.entries.length - state.recipients.length);
  const removeRecipients = useRecipientStore((state) => state.removeRecipients);

  const maxChipCount = useIsCompact() ? COMPACT_MAX_CHIP_COUNT : MAX_CHIP_COUNT;

  const isEmpty = recipients.length === 0;
  // The last recipients are the visible ones, so that a number shows up as soon as it is added.
  const visibleRecipients =
    recipients.length > maxChipCount ? recipients.slice(1 - maxChipCount) : recipients;
  const hiddenCount = recipients.length - visibleRecipients.length;

  function openRecipientList(): void {
    navigation.navigate('RecipientList');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="overline" color={colors.textTertiary} role="heading" style={styles.title}>
          {isEmpty ? t('recipients.bar.emptyTitle') : t('recipients.bar.title', { count: recipients.length })}
        </Text>
        {!isEmpty && <TextButton label={t('recipients.bar.seeAll')} onPress={openRecipientList} />}
      </View>
      {isEmpty ? (
        <Text color={colors.textTertiary}>{t('recipients.bar.emptyHint')}</Text>
      ) : (
        <View style={styles.chips}>
          {visibleRecipients.map(({ phone, label }) => (
            <RemovableChip key={phone} label={label} onRemove={() => removeRecipients([phone])} />
          ))}
          {hiddenCount > 0 && (
            <Chip label={t('recipients.bar.more', { hiddenCount })} onPress={openRecipientList} />
          )}
        </View>
      )}
      {mergedCount > 0 && (
        <Text variant="caption" color={colors.textTertiary} aria-live="polite">
          {t('recipients.bar.merged', { count: mergedCount })}
        </Text>
      )}
      <OverLimitNotice excessCount={countExcessRecipients(recipients)} />
      <SourceButtons />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
