import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';

import { colors } from '../theme';

export type IconName = keyof typeof Feather.glyphMap;

type Props = { name: IconName; size?: number; color?: string };

/** Hidden from screen readers: the adjacent text or the enclosing control carries the label. */
export function Icon({ name, size = 20, color = colors.textTertiary }: Props): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={color} />;
}
