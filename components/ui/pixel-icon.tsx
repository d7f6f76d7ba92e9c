import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { PIXEL_ICONS, type PixelIconName } from '@/constants/pixel-icons';
import { LOCKED_OPACITY } from '@/constants/theme';

interface PixelIconProps {
  name: PixelIconName;
  /** The sprites are drawn for 24 to 72 pt. */
  size: number;
  isLocked?: boolean;
}

/** Pixel art for a thing or a reward. Always decorative: adjacent text carries the meaning. */
export function PixelIcon({ name, size, isLocked = false }: PixelIconProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={PIXEL_ICONS[name][isLocked ? 'locked' : 'regular']}
      fadeDuration={0}
      style={{ width: size, height: size, opacity: isLocked ? LOCKED_OPACITY : 1 }}
    />
  );
}
