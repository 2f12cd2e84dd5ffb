import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, Pill, Text, useIsStacked } from '../../components';
import { useAcademy, useCurrentStaff } from '../../session/account';
import { colors, spacing } from '../../theme';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { displayName, role } = useCurrentStaff();
  const academy = useAcademy();
  const isStacked = useIsStacked();
  return (
    <Card style={[styles.card, isStacked && styles.stacked]}>
      <Avatar name={displayName} size={56} isSolid />
      <View style={!isStacked && styles.names}>
        <Text variant="heading">{displayName}</Text>
        <Text variant="caption" color={colors.textTertiary}>
          {academy.name}
        </Text>
      </View>
      <Pill label={t(`settings.roles.${role}`)} tone="brand" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  names: { flex: 1 },
});
