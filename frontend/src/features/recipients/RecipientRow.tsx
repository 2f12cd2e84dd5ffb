import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipientSource } from '../../api/generated/types.gen';
import { IconBadge, IconButton, type IconName, Text } from '../../components';
import { formatPhone } from '../../rules/phone';
import { colors, spacing } from '../../theme';
import { CardRow } from './CardRow';

type Props = {
  label: string;
  phone: string;
  source: RecipientSource;
  isFirst: boolean;
  isLast: boolean;
  onRemove: (phone: string, label: string) => void;
};

const SOURCE_ICONS: Record<RecipientSource, IconName> = {
  guardian: 'users',
  contact: 'book',
  manual: 'hash',
};

export const RecipientRow = memo(function RecipientRow({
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
        <IconBadge icon={SOURCE_ICONS[source]} size={36} />
        <View style={styles.texts} accessible>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="caption" color={colors.textTertiary} isTabular>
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
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, marginLeft: spacing.md },
});
