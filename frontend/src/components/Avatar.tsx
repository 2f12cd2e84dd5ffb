import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones, type Tone } from '../theme';
import { Text } from './Text';

type Props = { name: string; tone?: Tone; size?: number; isSolid?: boolean };

/** A Korean name gives its last two syllables (the given name); any other, its first two initials. */
function getInitials(name: string): string {
  const koreanName = /^[가-힣]{2,}/.exec(name.trim());
  if (koreanName) return koreanName[0].slice(-2);
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}

export function Avatar({ name, tone = 'brand', size = sizes.avatar, isSolid = false }: Props): ReactElement {
  const { foreground, background } = tones[tone];
  const backgroundColor = isSolid ? foreground : background;
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant={size > sizes.button ? 'button' : 'captionStrong'}
        color={isSolid ? colors.textOnDark : foreground}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
