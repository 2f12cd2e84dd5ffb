import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchPreviewResponse } from '../../../api/generated/types.gen';
import { Card, Checkbox, Divider, Notice, Text, TextButton, Touchable } from '../../../components';
import { colors, sizes, spacing } from '../../../theme';
import { formatNameList, SHORT_NAME_LIST_LENGTH } from './formatNameList';

type Props = {
  /** The preview that includes the duplicates. */
  preview: BatchPreviewResponse;
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
  disabled: boolean;
};

export function DuplicatesCard({ preview, isIncluded, onChange, disabled }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [maxNameCount, setMaxNameCount] = useState(SHORT_NAME_LIST_LENGTH);
  const duplicatePhones = new Set(preview.duplicatePhones);
  const duplicates = preview.recipients.filter(({ phone }) => duplicatePhones.has(phone));
  const count = duplicates.length;
  if (count === 0) return null;

  return (
    <Card style={styles.card}>
      <Notice
        tone="warning"
        icon="copy"
        message={t(isIncluded ? 'compose.duplicates.included' : 'compose.duplicates.leftOut', { count })}
      />
      <View style={styles.names}>
        <Text variant="caption" color={colors.textSecondary}>
          {formatNameList(duplicates, t, maxNameCount)}
        </Text>
        {count > maxNameCount && (
          <TextButton
            label={t('compose.duplicates.showAll', { total: count })}
            onPress={() => setMaxNameCount(count)}
          />
        )}
      </View>
      <View>
        <Divider />
        <Touchable
          role="checkbox"
          aria-checked={isIncluded}
          aria-label={t('compose.duplicates.include')}
          feedback="dim"
          disabled={disabled}
          onPress={() => onChange(!isIncluded)}
          style={styles.checkboxRow}
        >
          <Checkbox state={isIncluded} />
          <Text style={styles.checkboxLabel}>{t('compose.duplicates.include')}</Text>
        </Touchable>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: 0 },
  names: { alignItems: 'flex-start', gap: spacing.xs },
  checkboxRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: sizes.touchTarget },
  checkboxLabel: { flex: 1 },
});
