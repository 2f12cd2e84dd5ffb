import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ContactPickerScreen(): ReactElement {
  return <View />;
}
