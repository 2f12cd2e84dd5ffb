import type { ReactElement } from 'react';
import { View } from 'react-native';

export function RecipientBar(): ReactElement {
  return <View />;
}
