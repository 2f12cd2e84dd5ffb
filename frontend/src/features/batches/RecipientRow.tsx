import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipientResponse } from '../../api/generated/types.gen';
import { CardRow, StatusPill, Text, Touchable, useIsCompact, useIsStacked } from '../../components';
import { formatPhone } from '../../rules/phone';
import { colors, spacing, tones } from '../../theme';
import { SourceBadge } from '../recipients/SourceBadge';
import { formatRecipientLabel } from '../recipients/formatRecipientLabel';
import { isOutcomeUncertain } from './batchRules';

/** The name, number, source, status and failure reason of a recipient. */
export function RecipientSummary({ recipient }: { recipient: RecipientResponse }): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isStacked = useIsStacked();
  const label = formatRecipientLabel(recipient, t);
  const phone = formatPhone(recipient.phone);
  const source = t(`recipients.source.${recipient.source}`);
  const failureTone = isOutcomeUncertain(recipient) ? 'warning' : 'danger';

  return (
    <View style={[styles.summary, isCompact && styles.compactSummary]}>
      {!isCompact && (
        <SourceBadge source={recipient.source} tone={recipient.failReason ? failureTone : undefined} />
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {label}
        </Text>
        <Text variant="caption" color={colors.textTertiary}>
          {label === phone ? source : `${phone} · ${source}`}
        </Text>
        {recipient.failReason && (
          <Text variant="caption" color={tones[failureTone].foreground}>
            {t(`history.failReasons.${recipient.failReason}`)}
          </Text>
        )}
        {isStacked && <StatusPill status={recipient.status} />}
      </View>
      {!isStacked && <StatusPill status={recipient.status} />}
    </View>
  );
}

type Props = {
  recipient: RecipientResponse;
  isFirst?: boolean;
  isLast: boolean;
  onPress: (recipient: RecipientResponse) => void;
};

export const RecipientRow = memo(function RecipientRow({
  recipient,
  isFirst = false,
  isLast,
  onPress,
}: Props): ReactElement {
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Touchable feedback="dim" onPress={() => onPress(recipient)} style={styles.row} testID="recipient-row">
        <RecipientSummary recipient={recipient} />
      </Touchable>
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  compactSummary: { gap: spacing.xs },
  texts: { flex: 1, alignItems: 'flex-start' },
});
