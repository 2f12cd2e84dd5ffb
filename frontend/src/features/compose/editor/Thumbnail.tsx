import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Touchable } from '../../../components';
import { colors, radii, spacing } from '../../../theme';
import { MessageImage } from '../MessageImage';
import { getImageSource, removeImage } from '../draft/draftImages';
import type { DraftImage } from '../draft/draftStore';

export const THUMBNAIL_SIZE = 58;
const BADGE_SIZE = 22;

type Props = { image: DraftImage; number: number };

export function Thumbnail({ image, number }: Props): ReactElement {
  const { t } = useTranslation();
  const source = getImageSource(image);
  const percentUploaded = Math.round(image.uploadProgress * 100);

  return (
    <View>
      <View style={styles.frame}>
        {source && (
          <MessageImage
            image={source}
            accessibilityLabel={t('compose.photos.label', { number })}
            style={[StyleSheet.absoluteFill, image.status !== 'uploaded' && styles.dimmed]}
          />
        )}
        {image.status === 'converting' && <ActivityIndicator color={colors.action} />}
        {image.status === 'uploading' && (
          <View
            accessible
            role="progressbar"
            aria-label={t('compose.photos.uploading', { number })}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percentUploaded}
            style={styles.progressTrack}
          >
            <View style={[styles.progressFill, { width: `${percentUploaded}%` }]} />
          </View>
        )}
        {image.status === 'failed' && <Icon name="alert-circle" size={24} color={colors.destructive} />}
      </View>
      <Touchable
        aria-label={t('compose.photos.remove', { number })}
        hitSlop={{ top: spacing.xs, left: spacing.lg, bottom: 22, right: 10 }}
        onPress={() => removeImage(image.id)}
        style={styles.removeButton}
      >
        <Icon name="x" size={13} color={colors.textOnDark} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.fill,
  },
  dimmed: { opacity: 0.3 },
  progressTrack: {
    width: '70%',
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.cardBackground,
  },
  progressFill: { height: '100%', backgroundColor: colors.action },
  removeButton: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
});
