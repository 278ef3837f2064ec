import { useWindowDimensions } from 'react-native';

/** In dp at the default text size. */
const MIN_REGULAR_WIDTH = 375;

/** Whether the screen is narrow for its text: a small phone, or large text on a usual one. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
