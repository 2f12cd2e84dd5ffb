/* On a phone, a multiline TextInput grows and shrinks with its text. */
textarea {
  field-sizing: content;
}
