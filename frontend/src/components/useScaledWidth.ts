import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_WIDTH_FOR_ROWS = 300;

/** Returns the window's width divided by the font scale: larger text has the effect of a narrower window. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** True when the text is so large that parts which normally share a row must stack. */
export function useIsStacked(): boolean {
  return useScaledWidth() < MIN_WIDTH_FOR_ROWS;
}

/** True on a narrow phone or with a large font, where secondary elements leave too little width for the text. */
export function useIsCompact(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
