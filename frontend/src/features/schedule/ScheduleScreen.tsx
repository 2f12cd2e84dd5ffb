import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ScheduleScreen(): ReactElement {
  return <View />;
}
