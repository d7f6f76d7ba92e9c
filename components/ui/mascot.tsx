import type { ReactNode } from 'react';
import { Image } from 'react-native';

const POSE_IMAGES = {
  idle: require('@/assets/images/mascot-idle.png'),
  happy: require('@/assets/images/mascot-happy.png'),
  thinking: require('@/assets/images/mascot-thinking.png'),
  coding: require('@/assets/images/mascot-coding.png'),
  sleeping: require('@/assets/images/mascot-sleeping.png'),
  worried: require('@/assets/images/mascot-worried.png'),
};

export type MascotPose = keyof typeof POSE_IMAGES;

interface MascotProps {
  pose: MascotPose;
  /** Multiples of the 48-pixel sprite, which keep its pixels square. */
  size: 48 | 96 | 144 | 192;
}

export function Mascot({ pose, size }: MascotProps): ReactNode {
  return (
    <Image
      aria-hidden
      source={POSE_IMAGES[pose]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
