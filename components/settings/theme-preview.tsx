import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { Colors } from '@/constants/colors';
import { RADIUS } from '@/constants/theme';

const PREVIEW_WIDTH = 64;

/** A miniature screen, divided evenly between `palettes`. */
export function ThemePreview({ palettes }: { palettes: Colors[] }): ReactNode {
  const sliceWidth = PREVIEW_WIDTH / palettes.length;
  return (
    <Card isFlush style={styles.frame}>
      {palettes.map((colors, index) => (
        <View key={index} style={[styles.slice, { width: sliceWidth }]}>
          <View
            style={[
              styles.screen,
              { left: -index * sliceWidth, backgroundColor: colors.background },
            ]}
          >
            <View style={[styles.line, { width: '55%', backgroundColor: colors.text }]} />
            <View style={[styles.line, { width: '85%', backgroundColor: colors.codeKeyword }]} />
            <View style={[styles.button, { backgroundColor: colors.success }]} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', borderRadius: 8 },
  slice: { overflow: 'hidden' },
  screen: { gap: 4, width: PREVIEW_WIDTH, padding: 7 },
  line: { height: 5, borderRadius: RADIUS.pill },
  button: { height: 10, marginTop: 2, borderRadius: 3 },
});
