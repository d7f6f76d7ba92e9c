import { IBMPlexMono_700Bold } from '@expo-google-fonts/ibm-plex-mono/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { TEXT_STYLES } from '@/constants/theme';
import type { ConsoleRow } from '@/domain/console/screen-buffer';
import { getSegmentColors } from '@/domain/console/segment-colors';
import { useTheme } from '@/hooks/use-theme';

export function ConsoleRowText({ row }: { row: ConsoleRow }): ReactNode {
  const { colors } = useTheme();
  return (
    <AppText variant="code" selectable style={styles.row}>
      {row.segments.map((segment, index) => (
        <Text
          key={index}
          style={[
            getSegmentColors(segment, colors),
            segment.style.isUnderlined && styles.underlined,
            segment.style.isStruckThrough && styles.struckThrough,
          ]}
        >
          {segment.style.isBold ? <BoldText text={segment.text} /> : segment.text}
        </Text>
      ))}
    </AppText>
  );
}

/** Few programs print bold text, so its font loads on first use and not at start-up. */
function BoldText({ text }: { text: string }): ReactNode {
  const [isFontLoaded] = useFonts({ IBMPlexMono_700Bold });
  return <Text style={isFontLoaded && styles.bold}>{text}</Text>;
}

const styles = StyleSheet.create({
  row: { minHeight: TEXT_STYLES.code.lineHeight },
  bold: { fontFamily: 'IBMPlexMono_700Bold' },
  underlined: { textDecorationLine: 'underline' },
  struckThrough: { textDecorationLine: 'line-through' },
});
