import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type Tone } from '../theme';
import { Button } from './Button';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';

type Props = {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, title, message, tone, action }: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconBadge icon={icon} tone={tone} size={72} />
      <Text variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color={colors.textTertiary} align="center">
          {message}
        </Text>
      )}
      {action && <Button variant="secondary" size="small" style={styles.action} {...action} />}
    </View>
  );
}

type NoResultsStateProps = { query: string; onClear: () => void };

export function NoResultsState({ query, onClear }: NoResultsStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('common.noResults.title')}
      message={t('common.noResults.message', { query: query.trim() })}
      action={{ label: t('common.clearSearch'), onPress: onClear }}
    />
  );
}

type ErrorStateProps = { onRetry: () => void; message?: string; isOffline?: boolean };

export function ErrorState({ onRetry, message, isOffline = false }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const action = { label: t('common.retry'), onPress: onRetry };
  return isOffline ? (
    <EmptyState
      icon="wifi-off"
      tone="warning"
      title={t('common.loadError.offlineTitle')}
      message={t('common.loadError.offlineMessage')}
      action={action}
    />
  ) : (
    <EmptyState
      icon="alert-circle"
      tone="danger"
      title={t('common.loadError.title')}
      message={message ?? t('common.loadError.message')}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: 10 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
});
