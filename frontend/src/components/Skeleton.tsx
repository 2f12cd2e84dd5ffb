import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, radii, sizes, spacing } from '../theme';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;

type Props = { width?: DimensionValue; height?: number; radius?: number };

export function Skeleton({ width = '100%', height = 12, radius = radii.full }: Props): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton width={sizes.avatar} height={sizes.avatar} />
          <View style={styles.lines}>
            <Skeleton width="60%" height={14} />
            <Skeleton width="38%" height={11} />
          </View>
          <Skeleton width={68} height={22} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.fill },
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
