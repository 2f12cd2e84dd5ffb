import type { ReactElement, ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Card, Divider, inputTextStyle, Notice } from '../../../components';
import { MAX_BODY_BYTES } from '../../../rules/message';
import { colors, fonts, sizes, spacing } from '../../../theme';
import { isTitleTooLong } from '../draft/draftRules';
import { setDraftTitle, useDraftStore } from '../draft/draftStore';
import { BodyInput, type BodyInputHandle } from './BodyInput';
import { ImageAttachments } from './ImageAttachments';
import { useDraftClassification } from './useDraftClassification';

type Props = { bodyInputRef: Ref<BodyInputHandle>; toolbar: ReactNode };

export function MessageEditor({ bodyInputRef, toolbar }: Props): ReactElement {
  const { t } = useTranslation();
  const title = useDraftStore((draft) => draft.title);
  const classification = useDraftClassification();

  return (
    <Card style={styles.card}>
      {classification.type !== 'SMS' && (
        <View style={styles.titleRow}>
          <TextInput
            aria-label={t('compose.titleLabel')}
            placeholder={t('compose.titleHint')}
            placeholderTextColor={colors.textTertiary}
            returnKeyType="done"
            value={title}
            onChangeText={setDraftTitle}
            style={styles.titleInput}
          />
          <Divider />
        </View>
      )}
      {isTitleTooLong(title, classification) && (
        <Notice tone="danger" message={t('compose.problems.titleTooLong')} />
      )}
      <BodyInput ref={bodyInputRef} />
      {classification.type === null && (
        <Notice
          tone="danger"
          message={t('compose.bodyOverLimit', { count: classification.byteCount - MAX_BODY_BYTES })}
        />
      )}
      <ImageAttachments />
      {toolbar && <Divider />}
      {toolbar}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  titleRow: { marginTop: -spacing.md },
  titleInput: { ...inputTextStyle, minHeight: sizes.touchTarget, fontFamily: fonts.semiBold },
});
