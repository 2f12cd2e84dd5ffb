import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RecipientListScreen(): ReactElement {
  return <View />;
}
