import type { ViewStyle } from 'react-native';

import { colors, radii } from '../theme';

/** The outlined row around a text input and its icons. */
export const inputFrame: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 10,
  paddingLeft: 14,
  borderWidth: 1,
  borderColor: colors.outline,
  borderRadius: radii.input,
};
