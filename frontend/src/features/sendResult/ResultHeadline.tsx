import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';
import { IconBadge, Text } from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { useAcademy } from '../../session/account';
import { colors, spacing } from '../../theme';
import { getOutcome } from './resultRules';

const OUTCOME_BADGES = {
  scheduled: { icon: 'clock', tone: 'action' },
  sending: { icon: 'send', tone: 'action' },
  sent: { icon: 'check', tone: 'success' },
  partlySent: { icon: 'alert-triangle', tone: 'warning' },
  failed: { icon: 'x', tone: 'danger' },
  cancelled: { icon: 'minus', tone: 'neutral' },
} as const;

const EARLIER_SUBMISSION_BADGE = { icon: 'alert-circle', tone: 'warning' } as const;

type Props = { batch: BatchResponse; isEarlierSubmission: boolean };

/** An earlier submission gets no success headline, which the user would take to be about the current draft. */
export function ResultHeadline({ batch, isEarlierSubmission }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormatter(useAcademy().utcOffset);
  const outcome = getOutcome(batch);
  const outcomeTitle = t(`compose.result.${outcome}Title`);
  const outcomeMessage = t(`compose.result.${outcome}Message`, {
    dateTime: formatDateTime(batch.scheduledAt),
  });

  return (
    <View aria-live="polite" style={styles.headline}>
      <IconBadge {...(isEarlierSubmission ? EARLIER_SUBMISSION_BADGE : OUTCOME_BADGES[outcome])} size={80} />
      <Text variant="title" align="center" style={styles.title}>
        {isEarlierSubmission ? t('compose.result.earlierTitle') : outcomeTitle}
      </Text>
      <Text color={colors.textSecondary} align="center">
        {isEarlierSubmission
          ? t('compose.result.earlierMessage', { outcome: `${outcomeTitle}. ${outcomeMessage}` })
          : outcomeMessage}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.lg },
  title: { marginTop: spacing.md },
});
