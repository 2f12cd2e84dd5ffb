import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchPreviewResponse } from '../../../api/generated/types.gen';
import { Card, IconBadge, Notice, Text, TextButton, useScaledWidth } from '../../../components';
import { useDateFormatter } from '../../../i18n/dates';
import { useAcademy } from '../../../session/account';
import { colors, spacing } from '../../../theme';

/** In a narrower window the icon would wrap the date and time. */
const MIN_WIDTH_FOR_ICON = 360;

type Props = { preview: BatchPreviewResponse; isSendNow: boolean; onChange: () => void; disabled: boolean };

export function SendTimeCard({ preview, isSendNow, onChange, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const scaledWidth = useScaledWidth();
  const academy = useAcademy();
  const { formatDateTime, formatWeekday, formatTime } = useDateFormatter(academy.utcOffset);
  const { requestedAt, scheduledAt, adjustmentReason } = preview;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {scaledWidth >= MIN_WIDTH_FOR_ICON && (
          <IconBadge icon={requestedAt ? 'clock' : 'send'} shape="square" />
        )}
        <View style={styles.texts}>
          <Text variant="heading" isTabular>
            {requestedAt ? formatDateTime(scheduledAt) : t('compose.review.now')}
          </Text>
          <Text variant="caption" color={colors.textTertiary}>
            {adjustmentReason && requestedAt ? (
              <>
                {t('compose.review.youChose')}{' '}
                <Text variant="caption" color={colors.textTertiary} style={styles.originalTime}>
                  {isSendNow ? t('compose.sendNow') : formatDateTime(requestedAt)}
                </Text>
              </>
            ) : (
              t(requestedAt ? 'compose.review.scheduledDetail' : 'compose.review.nowDetail')
            )}
          </Text>
        </View>
        <TextButton
          label={t('compose.review.change')}
          accessibilityLabel={t('compose.review.changeTime')}
          disabled={disabled}
          onPress={onChange}
        />
      </View>
      {adjustmentReason && (
        <Notice
          message={t(`compose.review.adjustment.${adjustmentReason}`, {
            weekday: formatWeekday(scheduledAt),
            time: formatTime(scheduledAt),
            start: academy.sendWindowStart,
            end: academy.sendWindowEnd,
          })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  originalTime: { textDecorationLine: 'line-through' },
});
