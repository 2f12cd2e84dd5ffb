import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_FOR_ROWS = 300;

/** Returns the window's width divided by the font scale: larger text leaves the room of a narrower phone. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when the text is so large that parts which normally share a row must stack. */
export function useIsStacked(): boolean {
  return useScaledWidth() < MIN_WIDTH_FOR_ROWS;
}
