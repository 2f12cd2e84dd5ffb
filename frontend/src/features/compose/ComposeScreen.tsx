import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ComposeScreen(): ReactElement {
  return <View />;
}
