import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BatchPreviewResponse } from '../../../api/generated/types.gen';
import { Card, IconButton, Notice, Text } from '../../../components';
import { hasPlaceholder, renderBody } from '../../../rules/message';
import { colors, spacing } from '../../../theme';
import { formatRecipientLabel } from '../../recipients/formatRecipientLabel';
import { MessageBubble } from '../MessageBubble';
import { getImageSource } from '../draft/draftImages';
import { useDraftStore } from '../draft/draftStore';

type Props = { preview: BatchPreviewResponse };

export function PreviewCard({ preview }: Props): ReactElement | null {
  const { t } = useTranslation();
  const images = useDraftStore((draft) => draft.images);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { body, title, recipients } = preview;
  // Leaving out duplicates shortens the list.
  const index = Math.min(selectedIndex, recipients.length - 1);
  const recipient = recipients[index];
  if (!recipient) return null;

  const blankCount = hasPlaceholder(body)
    ? recipients.filter(({ studentNames }) => studentNames.length === 0).length
    : 0;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text
          variant="overline"
          color={colors.textTertiary}
          aria-live="polite"
          numberOfLines={2}
          style={styles.name}
        >
          {t('compose.review.previewOf', { name: formatRecipientLabel(recipient, t) })}
        </Text>
        {recipients.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-left"
              label={t('compose.review.previous')}
              disabled={index === 0}
              onPress={() => setSelectedIndex(index - 1)}
            />
            <Text variant="caption" color={colors.textTertiary} isTabular style={styles.pageNumber}>
              {index + 1} / {recipients.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label={t('compose.review.next')}
              disabled={index === recipients.length - 1}
              onPress={() => setSelectedIndex(index + 1)}
            />
          </View>
        )}
      </View>
      <MessageBubble
        body={renderBody(body, recipient.studentNames)}
        title={title}
        images={images.flatMap((image) => getImageSource(image) ?? [])}
      />
      {blankCount > 0 && (
        <Notice tone="warning" message={t('compose.review.blankPlaceholder', { count: blankCount })} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  // Negative margins keep the buttons' 48 pt touch targets from spreading the header.
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -spacing.md,
    marginRight: -spacing.md,
  },
  pageNumber: { marginHorizontal: -spacing.sm, pointerEvents: 'none' },
});
