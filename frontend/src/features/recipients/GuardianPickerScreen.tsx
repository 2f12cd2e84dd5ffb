import type { ReactElement } from 'react';
import { View } from 'react-native';

export function GuardianPickerScreen(): ReactElement {
  return <View />;
}
