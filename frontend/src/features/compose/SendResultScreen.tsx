import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SendResultScreen(): ReactElement {
  return <View />;
}
