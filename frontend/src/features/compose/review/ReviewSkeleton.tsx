import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton, Text } from '../../../components';
import { colors, radii, spacing } from '../../../theme';

export function ReviewSkeleton({ isUploading }: { isUploading: boolean }): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      <Card style={styles.timeCard}>
        <Skeleton width={42} height={42} radius={radii.input} />
        <Skeleton width="50%" height={18} />
      </Card>
      <Card style={styles.stack}>
        <Skeleton width="45%" height={12} />
        <Skeleton width="85%" height={88} radius={radii.card} />
      </Card>
      {isUploading && (
        <Text variant="caption" color={colors.textTertiary} align="center">
          {t('compose.review.uploading')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  timeCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
