import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { colors, radii, spacing } from '../../theme';
import { MessageImage, type MessageImageSource } from './MessageImage';

const PLACEHOLDER_ASPECT_RATIO = 4 / 3;
const MAX_IMAGE_HEIGHT = 200;

type Props = { body: string; title: string | null; images: readonly MessageImageSource[] };

/** Shows the whole image uncropped, as the recipient gets it. */
function BubbleImage({ image, label }: { image: MessageImageSource; label: string }): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(PLACEHOLDER_ASPECT_RATIO);

  return (
    <MessageImage
      image={image}
      accessibilityLabel={label}
      contentFit="contain"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={[styles.image, { aspectRatio, width: MAX_IMAGE_HEIGHT * aspectRatio }]}
    />
  );
}

export function MessageBubble({ body, title, images }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.bubble} testID="message-bubble">
      {images.map((image, index) => (
        <BubbleImage
          key={'uri' in image ? image.uri : image.key}
          image={image}
          label={t('compose.photos.label', { number: index + 1 })}
        />
      ))}
      {title ? <Text variant="bodyStrong">{title}</Text> : null}
      <Text selectable>{body}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.fill,
  },
  image: {
    maxWidth: '100%',
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.outline,
  },
});
