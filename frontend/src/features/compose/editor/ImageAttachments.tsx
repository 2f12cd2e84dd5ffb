import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Notice, Text, Touchable } from '../../../components';
import { MAX_IMAGE_COUNT } from '../../../rules/message';
import { useServices } from '../../../services';
import { useAcademy } from '../../../session/account';
import { colors, radii, spacing } from '../../../theme';
import { retryFailedUploads } from '../draft/draftImages';
import { useDraftStore } from '../draft/draftStore';
import { Thumbnail, THUMBNAIL_SIZE } from './Thumbnail';
import { usePhotoPicker } from './usePhotoPicker';

export function ImageAttachments(): ReactElement {
  const { t } = useTranslation();
  const { mmsEnabled } = useAcademy();
  const { photos, systemSettings } = useServices();
  const images = useDraftStore((draft) => draft.images);
  const { openPicker, isPermissionDenied } = usePhotoPicker();

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {images.map((image, index) => (
          <Thumbnail key={image.id} image={image} number={index + 1} />
        ))}
        <Touchable
          aria-label={t('compose.photos.attach')}
          accessibilityHint={mmsEnabled ? undefined : t('compose.photos.mmsHint')}
          disabled={!mmsEnabled}
          onPress={openPicker}
          style={[styles.attachButton, !mmsEnabled && styles.disabledButton]}
        >
          <Icon name={mmsEnabled ? 'image' : 'lock'} size={18} color={colors.textTertiary} />
          <Text variant="caption" color={colors.textSecondary} isTabular maxFontSizeMultiplier={1.4}>
            {images.length}/{MAX_IMAGE_COUNT}
          </Text>
        </Touchable>
        {!mmsEnabled && (
          <Text variant="caption" color={colors.textTertiary} style={styles.hint}>
            {t('compose.photos.mmsHint')}
          </Text>
        )}
      </View>
      {isPermissionDenied && (
        <Notice
          tone="warning"
          message={t('compose.photos.permissionDenied')}
          action={{ label: t('common.openSettings'), onPress: () => systemSettings.open() }}
        />
      )}
      {images.some((image) => image.status === 'failed') && (
        <Notice
          tone="danger"
          message={t('compose.problems.uploadFailed')}
          action={{ label: t('common.retry'), onPress: () => retryFailedUploads(photos) }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  attachButton: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outlineStrong,
    borderRadius: radii.input,
  },
  disabledButton: { borderColor: colors.outline, backgroundColor: colors.screenBackground },
  hint: { flex: 1, minWidth: 140, marginLeft: spacing.xs },
});
