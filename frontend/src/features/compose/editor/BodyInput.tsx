import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { inputTextStyle } from '../../../components';
import { colors, typography } from '../../../theme';
import { setDraftBody, useDraftStore } from '../draft/draftStore';

type Selection = { start: number; end: number };

export type BodyInputHandle = { insertAtCursor: (text: string) => void };

type Props = { ref: Ref<BodyInputHandle> };

/** Stores exactly what the user types: rewriting the value would break Korean IME composition. */
export function BodyInput({ ref }: Props): ReactElement {
  const { t } = useTranslation();
  const body = useDraftStore((draft) => draft.body);
  const inputRef = useRef<TextInput>(null);
  const editedBodyRef = useRef(body);
  const selectionRef = useRef<Selection | null>(null);
  // Set only from an insertion until the next input event, as a controlled selection disturbs typing.
  const [forcedSelection, setForcedSelection] = useState<Selection>();

  useEffect(() => {
    // A selection is invalid once a notice or another draft has replaced the body.
    if (body !== editedBodyRef.current) selectionRef.current = null;
  }, [body]);

  function changeBody(newBody: string, newSelection?: Selection): void {
    editedBodyRef.current = newBody;
    setDraftBody(newBody);
    setForcedSelection(newSelection);
  }

  useImperativeHandle(ref, () => ({
    insertAtCursor(text: string): void {
      const { start, end } = selectionRef.current ?? { start: body.length, end: body.length };
      const cursorIndex = start + text.length;
      inputRef.current?.focus();
      selectionRef.current = { start: cursorIndex, end: cursorIndex };
      changeBody(body.slice(0, start) + text + body.slice(end), selectionRef.current);
    },
  }));

  return (
    <TextInput
      ref={inputRef}
      multiline
      scrollEnabled={false}
      aria-label={t('compose.bodyLabel')}
      placeholder={t('compose.bodyHint')}
      placeholderTextColor={colors.textTertiary}
      value={body}
      selection={forcedSelection}
      onChangeText={(text) => changeBody(text)}
      onSelectionChange={({ nativeEvent }) => {
        selectionRef.current = nativeEvent.selection;
        setForcedSelection(undefined);
      }}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...inputTextStyle,
    minHeight: 104,
    lineHeight: typography.input.lineHeight,
    textAlignVertical: 'top',
  },
});
