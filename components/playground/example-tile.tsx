import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { BevelPressable, PRESS_DEPTH } from '@/components/ui/bevel-pressable';
import { OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import { loadExamplePreviews } from '@/services/curriculum';
import type { ExampleProgram } from '@/types/content';

const PREVIEW_HEIGHT = 112;
const PADDING = 10;
const MAX_OUTPUT_FONT_SIZE = 12;
const CHARACTER_WIDTH_EMS = 0.6;
const LINE_HEIGHT_EMS = 1.25;

interface ExampleTileProps {
  example: ExampleProgram;
  width: number;
  onPress: () => void;
}

/** An example's real output above its title. */
export function ExampleTile({ example, width, onPress }: ExampleTileProps): ReactNode {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const preview = loadExamplePreviews()[example.id];
  if (!preview) throw new Error(`No preview for example "${example.id}"`);
  return (
    <View style={{ width }}>
      <BevelPressable
        aria-label={`${example.title}. ${example.summary}`}
        onPress={onPress}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={styles.button}
        faceStyle={styles.face}
      >
        <View style={styles.caption}>
          <AppText variant="strong">{example.title}</AppText>
        </View>
      </BevelPressable>
      {/* Outside the button, whose visible text must be part of its label. */}
      <View
        aria-hidden
        style={[
          styles.preview,
          isPressed && styles.pressedPreview,
          preview.type === 'drawing' && { backgroundColor: preview.background },
        ]}
      >
        {preview.type === 'drawing' ? (
          <SvgXml xml={preview.svg} width="100%" height="100%" style={StyleSheet.absoluteFill} />
        ) : (
          <FittedOutput lines={preview.lines} width={width} />
        )}
      </View>
    </View>
  );
}

function FittedOutput({ lines, width }: { lines: string[]; width: number }): ReactNode {
  const columnCount = Math.max(...lines.map((line) => line.length));
  const fontSize = Math.min(
    MAX_OUTPUT_FONT_SIZE,
    (width - 2 * (PADDING + OUTLINE_WIDTH)) / (columnCount * CHARACTER_WIDTH_EMS),
    (PREVIEW_HEIGHT - PADDING) / (lines.length * LINE_HEIGHT_EMS),
  );
  return (
    <AppText
      variant="codeSmall"
      color="consoleText"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_EMS, paddingLeft: PADDING }}
    >
      {lines.join('\n')}
    </AppText>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { flexGrow: 1 },
  face: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'flex-start' },
  preview: {
    position: 'absolute',
    top: OUTLINE_WIDTH,
    left: OUTLINE_WIDTH,
    right: OUTLINE_WIDTH,
    pointerEvents: 'none',
    height: PREVIEW_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.md - OUTLINE_WIDTH,
    borderTopRightRadius: RADIUS.md - OUTLINE_WIDTH,
    backgroundColor: colors.consoleBackground,
  },
  pressedPreview: { top: OUTLINE_WIDTH + PRESS_DEPTH },
  caption: {
    marginTop: PREVIEW_HEIGHT,
    paddingHorizontal: PADDING,
    paddingVertical: SPACING.sm,
    borderTopWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
}));
