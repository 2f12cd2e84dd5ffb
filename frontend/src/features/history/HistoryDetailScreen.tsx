import type { ReactElement } from 'react';
import { View } from 'react-native';

export function HistoryDetailScreen(): ReactElement {
  return <View />;
}
