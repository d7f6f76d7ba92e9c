import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { ConsolePane } from '@/components/console/console-pane';
import { FixTargetContext } from '@/components/console/fix-offer';
import { useIsPromptExpanded } from '@/components/console/use-is-prompt-expanded';
import { CodeEditor } from '@/components/editor/code-editor';
import { KeyBar } from '@/components/editor/key-bar';
import { MASCOT_OVERHANG } from '@/components/step/feedback-footer';
import { StepContent } from '@/components/step/step-content';
import type { StepHost } from '@/components/step/step-host';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { HideableView } from '@/components/ui/hideable-view';
import { Notice } from '@/components/ui/notice';
import { XpBadge } from '@/components/ui/xp-badge';
import { CONTENT_COLUMN, SPACING } from '@/constants/theme';
import { useOverlay } from '@/hooks/use-overlay';

import { CheckPanel } from './check-panel';
import { DrawingTask } from './drawing-task';
import { ExerciseFooter } from './exercise-footer';
import { ExerciseTools } from './exercise-tools';
import { HelpSheet, type HelpPage } from './help-sheet';
import { RequirementChecklist } from './requirement-checklist';
import { TaskPanel } from './task-panel';
import type { Exercise } from './use-exercise';
import { useResultScroll } from './use-result-scroll';

const MAX_EDITOR_HEIGHT_RATIO = 0.4;

interface ExerciseViewProps {
  exercise: Exercise;
  host: StepHost;
  /** Offered while Python cannot start. */
  onSkip: () => void;
  /** Shown between the task and the editor. */
  editorHeader?: ReactNode;
  /** Shown between the editor and the test results. */
  resultsHeader?: ReactNode;
  /** Chips added to the tools under the editor. */
  extraTools?: ReactNode;
}

/** While the learner types, only the task, the editor and the key bar stay on screen. */
export function ExerciseView({
  exercise,
  host,
  onSkip,
  editorHeader,
  resultsHeader,
  extraTools,
}: ExerciseViewProps): ReactNode {
  const { step, editor, run, check, checklist, suggestion, undoOffer } = exercise;
  const helpSheet = useOverlay<HelpPage>();
  const maxEditorHeight = useWindowDimensions().height * MAX_EDITOR_HEIGHT_RATIO;
  const isTyping = editor.isFocused;
  const isAnswering = useIsPromptExpanded(run) && !isTyping;
  const isConsoleVisible = run.phase !== 'idle' && !isTyping;
  const { scrollViewProps, resultProps } = useResultScroll({
    isTyping,
    hasResult: isConsoleVisible || check.isSlow || check.report !== null || undoOffer !== null,
  });

  return (
    <FixTargetContext value={isTyping ? null : editor}>
      {isTyping && <TaskPanel step={step} checklist={checklist} suggestion={suggestion} />}
      <HideableView isVisible={!isTyping}>{host.header}</HideableView>
      <ScrollView
        {...scrollViewProps}
        scrollEnabled={!isTyping}
        keyboardShouldPersistTaps="handled"
        style={[styles.fill, isAnswering && styles.hidden]}
        contentContainerStyle={[styles.content, isTyping && styles.typingContent]}
      >
        <HideableView isVisible={!isTyping} style={styles.section}>
          {host.notice}
          <TaskStatement step={step} label={host.label} xp={exercise.xp} checklist={checklist} />
          <DrawingTask exercise={exercise} />
          {editorHeader}
        </HideableView>
        <Card isFlush color="codeBackground" style={isTyping && styles.fill}>
          <CodeEditor
            editor={editor}
            accessibilityLabel="Your code"
            placeholder="Tap here to write your code"
            errorLine={exercise.errorLine}
            maxHeight={isTyping ? undefined : maxEditorHeight}
          />
        </Card>
        <HideableView {...resultProps} isVisible={!isTyping} style={styles.section}>
          {undoOffer && (
            <Notice
              tone="info"
              icon="arrow-undo"
              message={undoOffer.message}
              action={{ label: 'Undo', onPress: undoOffer.undo }}
            />
          )}
          {resultsHeader}
          <CheckPanel exercise={exercise} />
          <ExerciseTools exercise={exercise} onCompare={() => helpSheet.open('solution')}>
            {extraTools}
          </ExerciseTools>
        </HideableView>
      </ScrollView>
      {isConsoleVisible && (
        <ConsolePane
          run={run}
          targetPicture={step.tests[0]?.targetPicture}
          action={{ label: 'Close output', icon: 'close', onPress: run.clear }}
        />
      )}
      <HideableView isVisible={isTyping}>
        <KeyBar
          editor={editor}
          action={<Button label="Check" tone="primary" isCompact onPress={exercise.checkCode} />}
        />
      </HideableView>
      <HideableView isVisible={!isTyping && !isAnswering}>
        <ExerciseFooter
          exercise={exercise}
          host={host}
          onSkip={onSkip}
          onOpenHints={() => helpSheet.open('hints')}
        />
      </HideableView>
      {helpSheet.content && <HelpSheet sheet={helpSheet} exercise={exercise} />}
    </FixTargetContext>
  );
}

function TaskStatement({
  step,
  label,
  xp,
  checklist,
}: Pick<Exercise, 'step' | 'xp' | 'checklist'> & Pick<StepHost, 'label'>): ReactNode {
  return (
    <StepContent step={step} label={label} badge={<XpBadge xp={xp} />}>
      <RequirementChecklist items={checklist} />
    </StepContent>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  content: {
    ...CONTENT_COLUMN,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: MASCOT_OVERHANG,
  },
  typingContent: { flex: 1, padding: 6, paddingBottom: 6 },
  section: { gap: SPACING.md },
});
