import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/use-theme';

const LINES_PATH = 'M2 3h16 M11 8h7 M11 12h7 M2 17h16';
const ARROW_PATHS = { indent: 'M3 7l4 3-4 3', outdent: 'M6.5 7l-4 3 4 3' };

export type IndentDirection = keyof typeof ARROW_PATHS;

/** Ionicons has no indentation icons. */
export function IndentIcon({ direction }: { direction: IndentDirection }): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={20} height={20}>
      <Path
        d={`${LINES_PATH} ${ARROW_PATHS[direction]}`}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
