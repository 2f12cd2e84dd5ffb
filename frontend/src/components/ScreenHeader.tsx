import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

type TabHeaderProps = { title: string; overline?: string; action?: ReactNode };

export function TabHeader({ title, overline, action }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline !== undefined && (
          <Text variant="overline" color={colors.textTertiary} numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {overline}
          </Text>
        )}
        <Text variant="title" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
      </View>
      {action}
    </View>
  );
}

type BackHeaderProps = { title: string; action?: ReactNode };

export function BackHeader({ title, action }: BackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.backButton}>
        <IconButton
          icon="chevron-left"
          size={26}
          color={colors.textPrimary}
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.titles}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  titles: { flex: 1 },
  backButton: { marginHorizontal: -spacing.md },
});
