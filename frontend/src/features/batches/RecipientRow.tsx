import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipientResponse, RecipientSource } from '../../api/generated/types.gen';
import {
  CARD_PADDING,
  Divider,
  IconBadge,
  StatusPill,
  Text,
  Touchable,
  type IconName,
} from '../../components';
import { formatPhone } from '../../rules/phone';
import { colors, radii, spacing, tones } from '../../theme';
import { formatRecipientLabel } from '../recipients/formatRecipientLabel';
import { isOutcomeUncertain } from './batchRules';
import { useIsCompact } from './useIsCompact';

const SOURCE_ICONS: Record<RecipientSource, IconName> = {
  guardian: 'users',
  contact: 'book',
  manual: 'hash',
};

/** The name, number, source, status and failure reason of a recipient. */
export function RecipientSummary({ recipient }: { recipient: RecipientResponse }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const label = formatRecipientLabel(recipient, t);
  const phone = formatPhone(recipient.phone);
  const source = t(`recipients.source.${recipient.source}`);
  const failureTone = isOutcomeUncertain(recipient) ? 'warning' : 'danger';

  return (
    <View style={styles.summary}>
      {!isCompact && (
        <IconBadge
          icon={SOURCE_ICONS[recipient.source]}
          tone={recipient.failReason ? failureTone : 'neutral'}
        />
      )}
      <View style={styles.texts}>
        <View style={styles.nameLine}>
          <Text variant="bodyStrong" numberOfLines={2} isTabular={label === phone} style={styles.texts}>
            {label}
          </Text>
          <StatusPill status={recipient.status} />
        </View>
        <Text variant="caption" color={colors.textTertiary} isTabular>
          {label === phone ? source : `${phone} · ${source}`}
        </Text>
        {recipient.failReason && (
          <Text variant="caption" color={tones[failureTone].foreground}>
            {t(`history.failReasons.${recipient.failReason}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

type Props = {
  recipient: RecipientResponse;
  isFirst?: boolean;
  isLast: boolean;
  onPress: (recipient: RecipientResponse) => void;
};

/** A list cell. Consecutive cells draw one card, which `isFirst` and `isLast` close. */
export const RecipientRow = memo(function RecipientRow({
  recipient,
  isFirst = false,
  isLast,
  onPress,
}: Props): ReactElement {
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <Divider />}
      <Touchable feedback="dim" onPress={() => onPress(recipient)} style={styles.row} testID="recipient-row">
        <RecipientSummary recipient={recipient} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: {
    paddingHorizontal: CARD_PADDING,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastCell: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  row: { paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export const firstCellStyle = [styles.cell, styles.firstCell];
