import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Pill, Text } from '../../../components';
import { MAX_BODY_BYTES, MAX_SMS_BYTES } from '../../../rules/message';
import { colors, spacing } from '../../../theme';
import { useDraftClassification } from './useDraftClassification';

type Props = { onInsertText: (text: string) => void };

export function EditorToolbar({ onInsertText }: Props): ReactElement {
  const { t } = useTranslation();
  const { byteCount, type } = useDraftClassification();
  const limit = type === 'SMS' ? MAX_SMS_BYTES : MAX_BODY_BYTES;

  return (
    <View style={styles.toolbar}>
      <Chip
        icon="plus"
        label={t('compose.insertPlaceholder')}
        onPress={() => onInsertText(t('compose.placeholderToken'))}
      />
      <View style={styles.counter}>
        <Text
          variant="caption"
          color={colors.textTertiary}
          isTabular
          aria-label={t('compose.byteCounterLabel', { byteCount, limit })}
        >
          <Text variant="captionStrong" color={type ? colors.textPrimary : colors.destructive} isTabular>
            {t('compose.byteCount', { byteCount })}
          </Text>{' '}
          {t('compose.byteLimit', { limit })}
        </Text>
        <View testID="message-type" aria-live="polite">
          <Pill label={type ?? t('compose.tooLong')} tone={type ? 'brand' : 'danger'} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  counter: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
});
