import type { ReactElement } from 'react';
import { Image } from 'react-native';

type Props = { size?: number };

export function Logo({ size = 68 }: Props): ReactElement {
  return (
    <Image aria-hidden source={require('../../assets/logo.png')} style={{ width: size, height: size }} />
  );
}
