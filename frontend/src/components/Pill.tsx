import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type Props = { label: string; tone?: Tone; icon?: IconName; testID?: string };

export function Pill({ label, tone = 'brand', icon, testID }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: background }]} testID={testID}>
      {icon && <Icon name={icon} size={12} color={foreground} />}
      <Text variant="pill" color={foreground} maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
});
