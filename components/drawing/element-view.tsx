import { memo, type ReactNode } from 'react';
import { Path, Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import type { DrawingElement, TextElement } from '@/domain/drawing/figures';

interface ElementViewProps {
  element: DrawingElement;
  /** Takes the enclosing group's stroke width, so that a change of scale does not render it again. */
  isHairline: boolean;
}

function getFontFamily({ isMonospaced, isBold }: TextElement['font']): string {
  if (isMonospaced) return FONTS.code;
  return isBold ? FONTS.bold : FONTS.regular;
}

export const ElementView = memo(function ElementView({
  element,
  isHairline,
}: ElementViewProps): ReactNode {
  if (element.type === 'path') {
    const { pathData, fill, stroke, strokeWidth } = element;
    return (
      <Path
        d={pathData}
        fill={fill}
        stroke={stroke}
        strokeWidth={isHairline ? undefined : strokeWidth}
      />
    );
  }
  const { x, y, color, anchor, font, text } = element;
  return (
    <Text
      x={x}
      y={y}
      fill={color}
      textAnchor={anchor}
      fontFamily={getFontFamily(font)}
      fontSize={font.size}
      fontStyle={font.isItalic ? 'italic' : 'normal'}
    >
      {text}
    </Text>
  );
});
