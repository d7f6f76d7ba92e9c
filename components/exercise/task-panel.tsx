import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Markdown } from '@/components/markdown/markdown';
import { AppText } from '@/components/ui/app-text';
import { InlineText } from '@/components/ui/inline-text';
import { PlainIconButton } from '@/components/ui/plain-icon-button';
import { CONTENT_COLUMN, MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ExerciseStep, MarkdownBlock } from '@/types/content';

import { TargetThumbnailRow } from './drawing-task';
import { ChecklistRows } from './requirement-checklist';
import type { ChecklistItem } from './use-checklist';
import type { Suggestion } from './use-suggestion';

interface TaskPanelProps {
  step: ExerciseStep;
  checklist: ChecklistItem[];
  suggestion: Suggestion | null;
}

/**
 * The task in small type, which replaces the header while the keyboard is open. That of a whole
 * program collapses to the next requirement, which leaves the editor more lines.
 */
export function TaskPanel({ step, checklist, suggestion }: TaskPanelProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const { top } = useSafeAreaInsets();
  const isShortWindow = useIsShortWindow();
  const [isExpanded, setIsExpanded] = useState(false);
  const nextItem = checklist.find(({ isMet }) => !isMet);
  return (
    <>
      <View style={[styles.statusBar, { height: top }]} />
      <View
        style={[
          styles.panel,
          isShortWindow && styles.shortPanel,
          isExpanded && styles.expandedPanel,
        ]}
      >
        <ScrollView
          // iOS keeps the scroll offset when the content shrinks.
          key={String(isExpanded)}
          role="region"
          aria-label="Task"
          tabIndex={0}
          persistentScrollbar
          ref={scrollViewRef}
          onLayout={() => scrollViewRef.current?.flashScrollIndicators()}
          keyboardShouldPersistTaps="always"
          style={styles.scrollView}
          contentContainerStyle={[styles.content, nextItem && styles.contentBesideToggle]}
        >
          {suggestion?.isFollowed === false && (
            <InlineText spans={suggestion.message} variant="captionStrong" color="successText" />
          )}
          {nextItem && !isExpanded ? (
            <ChecklistRows items={[nextItem]} variant="caption" />
          ) : (
            <>
              {checklist.length > 0 && <ChecklistRows items={checklist} variant="caption" />}
              <TargetThumbnailRow step={step}>
                <TaskBody blocks={step.body} />
              </TargetThumbnailRow>
            </>
          )}
        </ScrollView>
        {nextItem && (
          <View style={styles.toggle}>
            <PlainIconButton
              label={isExpanded ? 'Show only the next requirement' : 'Show the whole task'}
              icon={isExpanded ? 'chevron-up' : 'list'}
              color="text"
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </View>
        )}
      </View>
    </>
  );
}

function TaskBody({ blocks }: { blocks: MarkdownBlock[] }): ReactNode {
  const styles = useStyles();
  return blocks.map((block, index) => {
    if (block.kind === 'tip') return null;
    if (block.kind !== 'output') return <Markdown key={index} blocks={[block]} variant="caption" />;
    return (
      <AppText key={index} variant="codeSmall" color="consoleText" style={styles.output}>
        {block.text.trimEnd()}
      </AppText>
    );
  });
}

const useStyles = createThemedStyles((colors) => ({
  output: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.consoleBackground,
  },
  statusBar: { backgroundColor: colors.surface },
  panel: {
    maxHeight: '33%',
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  // Leaves lines of code between the task and signature help.
  shortPanel: { maxHeight: '25%' },
  expandedPanel: { maxHeight: '50%' },
  scrollView: { flexGrow: 0 },
  toggle: { position: 'absolute', top: 0, right: SPACING.xs },
  contentBesideToggle: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingRight: MIN_TOUCH_SIZE + SPACING.xs,
  },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
}));
