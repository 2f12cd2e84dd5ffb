import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../theme';
import { Card, Divider } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = { title?: string; footnote?: string; children: ReactNode };

export function RowGroup({ title, footnote, children }: Props): ReactElement {
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text role="heading" variant="overline" color={colors.textTertiary} style={styles.title}>
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="caption" color={colors.textTertiary}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

type RowProps = {
  label: string;
  icon?: IconName;
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
};

export function Row({ label, icon, value, trailing, onPress }: RowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon name={icon} size={18} />}
      <View style={styles.texts}>
        <Text>{label}</Text>
        {value !== undefined && (
          <Text color={colors.textSecondary} style={styles.value}>
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {onPress && !trailing && <Icon name="chevron-right" size={18} />}
    </>
  );
  return onPress ? (
    <Touchable feedback="dim" onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible={!trailing} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  title: { marginTop: spacing.sm },
  card: { paddingVertical: 0 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  value: { flexShrink: 1 },
});
