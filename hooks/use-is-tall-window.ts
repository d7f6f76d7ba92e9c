import { useWindowDimensions } from 'react-native';

const TALL_WINDOW_HEIGHT = 1_050;

/** True on tablets, where illustrations grow into the free height. */
export function useIsTallWindow(): boolean {
  return useWindowDimensions().height >= TALL_WINDOW_HEIGHT;
}
