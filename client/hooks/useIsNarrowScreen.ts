import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;

/** True on a small phone, and on a larger one whose text is enlarged. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_SCREEN_WIDTH;
}
