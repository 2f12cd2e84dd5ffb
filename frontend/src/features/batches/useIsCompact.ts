import { useScaledWidth } from '../../components';

const MIN_REGULAR_WIDTH = 350;

/** True on a narrow phone or with a large font, where secondary elements would crowd out the text. */
export function useIsCompact(): boolean {
  return useScaledWidth() < MIN_REGULAR_WIDTH;
}
