import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

const DEFAULT_COLORS = { foreground: colors.brand, background: colors.brandTint };

type Props = { icon: IconName; tone?: Tone; size?: number; shape?: 'circle' | 'square' };

export function IconBadge({ icon, tone, size = sizes.avatar, shape = 'circle' }: Props): ReactElement {
  const { foreground, background } = tone ? tones[tone] : DEFAULT_COLORS;
  const borderRadius = shape === 'circle' ? radii.full : radii.input;
  return (
    <View style={[styles.badge, { width: size, height: size, borderRadius, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.45)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
});
