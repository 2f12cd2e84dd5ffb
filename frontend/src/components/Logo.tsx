import type { ReactElement } from 'react';
import { Image } from 'react-native';

const SIZE = 68;

export function Logo(): ReactElement {
  return (
    <Image aria-hidden source={require('../../assets/logo.png')} style={{ width: SIZE, height: SIZE }} />
  );
}
