import { Platform, useWindowDimensions } from 'react-native';

const ANDROID_8_API_LEVELS = [26, 27];
/** Leaves room for sizes that are rounded up to whole pixels. */
const USABLE_AREA_RATIO = 0.9;

/** Android 8 draws a text input in a software layer, which is blank if it exceeds the screen's area. */
export function useMaxInputArea(): number {
  const { width, height } = useWindowDimensions();
  const isAndroid8 = Platform.OS === 'android' && ANDROID_8_API_LEVELS.includes(Platform.Version);
  return isAndroid8 ? width * height * USABLE_AREA_RATIO : Infinity;
}
