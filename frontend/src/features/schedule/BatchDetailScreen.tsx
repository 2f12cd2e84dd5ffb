import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BatchDetailScreen(): ReactElement {
  return <View />;
}
