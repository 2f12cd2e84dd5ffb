import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TextButton } from './TextButton';

const DEFAULT_ICONS = {
  action: 'info',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  success: 'check-circle',
} as const;

type Props = {
  message: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  testID?: string;
};

export function Notice({
  message,
  tone = 'action',
  icon = DEFAULT_ICONS[tone],
  action,
  testID,
}: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: background }]} testID={testID}>
      <Icon name={icon} size={18} color={foreground} />
      <View style={styles.content}>
        <Text
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          variant="caption"
          color={foreground}
        >
          {message}
        </Text>
        {action && (
          <View style={styles.action}>
            <TextButton color={foreground} {...action} />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.input },
  content: { flex: 1, gap: 6 },
  action: { alignItems: 'flex-start' },
});
