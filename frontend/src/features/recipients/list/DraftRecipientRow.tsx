import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipientSource } from '../../../api/generated/types.gen';
import { CardRow, IconButton, Text } from '../../../components';
import { formatPhone } from '../../../rules/phone';
import { colors, spacing } from '../../../theme';
import { SourceBadge } from '../SourceBadge';

type Props = {
  label: string;
  phone: string;
  source: RecipientSource;
  isFirst: boolean;
  isLast: boolean;
  onRemove: (phone: string, label: string) => void;
};

export const DraftRecipientRow = memo(function DraftRecipientRow({
  label,
  phone,
  source,
  isFirst,
  isLast,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const displayNumber = formatPhone(phone);
  const sourceName = t(`recipients.source.${source}`);

  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <View style={styles.row}>
        <SourceBadge source={source} />
        <View style={styles.texts} accessible>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color={colors.textTertiary}>
            {label === displayNumber ? sourceName : `${displayNumber} · ${sourceName}`}
          </Text>
        </View>
        <IconButton
          icon="x"
          label={t('common.removeItem', { label })}
          color={colors.textTertiary}
          onPress={() => onRemove(phone, label)}
        />
      </View>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, marginLeft: spacing.md },
});
