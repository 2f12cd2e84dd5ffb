/* The counterpart of lineBreakStrategyIOS="hangul-word": Korean lines break between words. */
body {
  word-break: keep-all;
}

/* On a phone, a word that is longer than its line breaks instead of widening the row. */
#root [dir='auto'] {
  overflow-wrap: anywhere;
}

/* On a phone, a multiline TextInput grows and shrinks with its text. */
textarea {
  field-sizing: content;
}
