import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import { ModalFrame } from './ModalFrame';
import { Text } from './Text';
import type { ModalProps } from './useModal';

type Props = ModalProps & { title?: string; children: ReactNode; testID?: string };

export function BottomSheet({ title, children, testID, ...modalProps }: Props): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <ModalFrame placement="bottom" {...modalProps}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
      >
        <View
          onAccessibilityEscape={modalProps.onClose}
          style={[styles.sheet, { paddingBottom: insets.bottom }, !modalProps.isVisible && styles.closing]}
          testID={testID}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={modalProps.onClose}
            style={styles.handleArea}
          >
            <View style={styles.handle} />
          </Pressable>
          {title !== undefined && (
            <Text variant="heading" style={styles.title}>
              {title}
            </Text>
          )}
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </ModalFrame>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
  },
  // The second tap of a double tap must not reach the content while the sheet slides out.
  closing: { pointerEvents: 'none' },
  handleArea: {
    alignItems: 'center',
    paddingTop: 10,
    paddingBottom: spacing.lg,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  handle: { width: 40, height: 4, borderRadius: radii.full, backgroundColor: colors.outline },
  title: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { gap: 10, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
});
