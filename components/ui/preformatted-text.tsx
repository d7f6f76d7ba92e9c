import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText, type AppTextProps } from './app-text';

/** Monospaced text that scrolls sideways, because wrapping would misrepresent its lines. */
export function PreformattedText(textProps: AppTextProps): ReactNode {
  return (
    <ScrollView horizontal tabIndex={0} style={styles.scrollView}>
      <AppText variant="code" {...textProps} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 } });
