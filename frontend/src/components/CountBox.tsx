import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../i18n/language';
import { colors, radii, spacing, tones, type Tone } from '../theme';
import { cardStyle } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  /** Undefined while the count is unknown. */
  count: number | undefined;
  label: string;
  tone: Tone;
  isSelected?: boolean;
  onPress?: () => void;
  testID?: string;
};

export function CountBox({ count, label, tone, isSelected = false, onPress, testID }: Props): ReactElement {
  const language = useLanguage();
  const { foreground, background } = tones[tone];
  const countText = count?.toLocaleString(language) ?? '–';
  const boxProps = {
    'aria-label': `${label}, ${countText}`,
    style: [cardStyle, styles.box, isSelected && { borderColor: foreground, backgroundColor: background }],
    testID,
  };
  const content = (
    <>
      <Text variant="count" color={foreground} isTabular>
        {countText}
      </Text>
      <Text variant="pill" color={colors.textSecondary} align="center">
        {label}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable aria-selected={isSelected} onPress={onPress} {...boxProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...boxProps}>
      {content}
    </View>
  );
}

export function CountBoxRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  box: {
    flexGrow: 1,
    minWidth: 46,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
