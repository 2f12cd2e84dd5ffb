import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { setToastInsets } from './Toast';

type Props = {
  children: ReactNode;
  header?: ReactNode;
  /** Above the header, for `OfflineBanner`. */
  banner?: ReactNode;
  /** Pinned to the bottom, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** Scrolls the children inside the gutter, following the cursor. Otherwise they fill the screen unpadded. */
  isScrollable?: boolean;
  testID?: string;
};

export function Screen({
  children,
  header,
  banner,
  footer,
  isScrollable = false,
  testID,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const isFocused = useIsFocused();
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);

  // The tab bar already covers the bottom inset.
  const bottomInset = tabBarHeight === undefined ? insets.bottom : 0;
  const barHeight = tabBarHeight ?? insets.bottom;
  const footerHeight = footer ? measuredFooterHeight : 0;

  useEffect(() => {
    if (isFocused) setToastInsets({ barHeight, footerHeight });
  }, [isFocused, barHeight, footerHeight]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A hidden screen skips the layout work. `enabled={false}` would keep its last padding instead of none.
      keyboardVerticalOffset={isFocused ? -bottomInset : -Infinity}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
      testID={testID}
    >
      <View style={styles.banner}>{banner}</View>
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.lg}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
          testID="screen-content"
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer ? (
        <View
          onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          style={styles.footer}
        >
          {footer}
        </View>
      ) : null}
      <View style={[{ height: bottomInset }, footer ? styles.footerInset : null]} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screenBackground },
  banner: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  content: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
  listContent: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.cardBackground,
  },
  footerInset: { backgroundColor: colors.cardBackground },
});

/** The `contentContainerStyle` of a list that fills a `Screen`. */
export const listContentStyle = styles.listContent;
