import { Fragment, type ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ColoredRuns } from '@/components/code/colored-runs';
import { FONTS, OUTLINE_WIDTH } from '@/constants/theme';
import { createArrowheadPath, createLinePath } from '@/domain/diagram/connector-path';
import { getBounds, type Box, type Connector, type Label } from '@/domain/diagram/shapes';
import { splitSourceLines } from '@/domain/syntax/source-lines';
import { getTextRuns } from '@/domain/syntax/text-runs';
import { useTheme } from '@/hooks/use-theme';
import type { Rect } from '@/types/geometry';

/** Keeps a label on one line where the platform rounds glyph widths up. */
const LABEL_MARGIN = 8;
/** Holds the strokes and arrowheads that extend beyond the connectors' points. */
const CONNECTOR_MARGIN = 6;

/** Rounds edges, not sizes, so that adjacent rectangles leave no seam. */
function getFrameStyle(
  { x, y, width, height }: Rect,
  scale: number,
): Record<'left' | 'top' | 'width' | 'height', number> {
  const left = Math.round(x * scale);
  const top = Math.round(y * scale);
  return {
    left,
    top,
    width: Math.round((x + width) * scale) - left,
    height: Math.round((y + height) * scale) - top,
  };
}

function expandRect({ x, y, width, height }: Rect, marginX: number, marginY: number): Rect {
  return {
    x: x - marginX,
    y: y - marginY,
    width: width + 2 * marginX,
    height: height + 2 * marginY,
  };
}

export function BoxView({ box, scale }: { box: Box; scale: number }): ReactNode {
  const { colors } = useTheme();
  const appearance = {
    borderRadius: box.radius * scale,
    borderColor: colors[box.stroke],
    backgroundColor: colors[box.fill],
  };
  return (
    <View style={[styles.box, getFrameStyle(box, scale), appearance]}>
      {box.bands.map((band, index) => (
        <View
          key={index}
          style={[styles.band, getFrameStyle(band, scale), { backgroundColor: colors[band.color] }]}
        />
      ))}
    </View>
  );
}

export function LabelText({ label, scale }: { label: Label; scale: number }): ReactNode {
  const { colors } = useTheme();
  const { text, color, fontSize } = label;
  const frame = getFrameStyle(expandRect(label, LABEL_MARGIN, 0), scale);
  const font = {
    fontSize: fontSize * scale,
    lineHeight: frame.height,
    color: colors[color === 'syntax' ? 'codeText' : color],
  };
  return (
    // `scale` already includes the system's font scale.
    <Text allowFontScaling={false} style={[styles.label, frame, font]}>
      {color === 'syntax' ? <ColoredRuns runs={getTextRuns(splitSourceLines(text))} /> : text}
    </Text>
  );
}

/** One Svg for all of a diagram's lines, cropped to them because a phone stores it as a bitmap. */
export function ConnectorLayer({
  connectors,
  scale,
}: {
  connectors: Connector[];
  scale: number;
}): ReactNode {
  const { colors } = useTheme();
  const rect = expandRect(getBounds(connectors), CONNECTOR_MARGIN, CONNECTOR_MARGIN);
  return (
    <View style={[styles.connectors, getFrameStyle(rect, scale)]}>
      <Svg width="100%" height="100%" viewBox={`${rect.x} ${rect.y} ${rect.width} ${rect.height}`}>
        {connectors.map((connector, index) => (
          <Fragment key={index}>
            <Path
              d={createLinePath(connector)}
              fill="none"
              stroke={colors[connector.color]}
              strokeWidth={OUTLINE_WIDTH / scale}
              strokeLinecap="round"
              strokeDasharray={connector.isDashed ? [1, 5] : undefined}
            />
            {connector.hasArrowhead && (
              <Path d={createArrowheadPath(connector)} fill={colors[connector.color]} />
            )}
          </Fragment>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', borderWidth: OUTLINE_WIDTH, overflow: 'hidden' },
  // An absolute child is positioned from the inner edge of its parent's border.
  band: { position: 'absolute', marginLeft: -OUTLINE_WIDTH, marginTop: -OUTLINE_WIDTH },
  label: {
    position: 'absolute',
    fontFamily: FONTS.code,
    textAlign: 'center',
    includeFontPadding: false,
  },
  connectors: { position: 'absolute' },
});
