import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchResponse } from '../../api/generated/types.gen';
import { CardRow, Text, TextButton, Touchable } from '../../components';
import { useDateFormatter } from '../../i18n/dates';
import { useAcademy } from '../../session/account';
import { colors, spacing } from '../../theme';
import { getSummaryLine } from '../batches/batchRules';
import { useOpenCompose } from '../compose/useOpenCompose';

type Props = { batch: BatchResponse; isResendPending: boolean; onResend: (batch: BatchResponse) => void };

export function BatchGroupHeader({ batch, isResendPending, onResend }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openMessage } = useOpenCompose();
  const academy = useAcademy();
  const { formatTime } = useDateFormatter(academy.utcOffset);
  const author = t('history.batch.author', { name: batch.createdByName });

  return (
    <CardRow isFirst isLast={false}>
      <View style={styles.header}>
        <Touchable
          feedback="dim"
          onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
          style={styles.texts}
        >
          <Text variant="bodyStrong" numberOfLines={2}>
            {getSummaryLine(batch, academy.name)}
          </Text>
          <Text variant="caption" color={colors.textTertiary} isTabular>
            {[formatTime(batch.scheduledAt), batch.type, author].join(' · ')}
          </Text>
        </Touchable>
        {batch.counts.failed > 0 ? (
          <TextButton
            label={t('history.resend.button', { count: batch.counts.failed })}
            disabled={isResendPending}
            onPress={() => onResend(batch)}
          />
        ) : (
          <TextButton label={t('history.useAgain')} onPress={() => openMessage(batch)} />
        )}
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingHorizontal: spacing.lg },
  texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
});
