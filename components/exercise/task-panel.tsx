import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Markdown } from '@/components/markdown/markdown';
import { CONTENT_COLUMN, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ExerciseStep } from '@/types/content';

/** The task in small type, which replaces the header while the keyboard is open. */
export function TaskPanel({ step }: { step: ExerciseStep }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollView
        role="region"
        aria-label="Task"
        tabIndex={0}
        persistentScrollbar
        keyboardShouldPersistTaps="always"
        style={styles.panel}
        contentContainerStyle={styles.content}
      >
        <Markdown blocks={step.body.filter((block) => block.kind !== 'tip')} variant="bodySmall" />
      </ScrollView>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  statusBar: { backgroundColor: colors.surface },
  panel: {
    flexGrow: 0,
    maxHeight: '30%',
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: {
    ...CONTENT_COLUMN,
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
}));
