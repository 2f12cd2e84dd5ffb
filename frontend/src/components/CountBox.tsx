import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '../i18n/language';
import { colors, radii, sizes, spacing, tones, type Tone } from '../theme';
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

type RowProps = {
  children: ReactNode;
  /** Sizes each box by its label and wraps the row, for more boxes than fit at equal widths. */
  isContentSized?: boolean;
};

export function CountBoxRow({ children, isContentSized = false }: RowProps): ReactElement {
  const cellStyle = isContentSized ? styles.contentSizedCell : styles.equalCell;
  return (
    <View style={[styles.row, isContentSized && styles.contentSizedRow]}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  contentSizedRow: { flexWrap: 'wrap', gap: spacing.xs },
  equalCell: { flex: 1 },
  contentSizedCell: { flexGrow: 1 },
  box: {
    minWidth: sizes.touchTarget,
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
});
