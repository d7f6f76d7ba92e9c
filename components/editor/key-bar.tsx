import { useDeferredValue, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH } from '@/constants/theme';
import { getCaretContext } from '@/domain/editor/caret-context';
import { getCompletions } from '@/domain/editor/completion/get-completions';
import { getSignatureHelp } from '@/domain/editor/completion/signature-help';
import { createThemedStyles } from '@/hooks/use-theme';

import { BAR_PADDING, CHIP_GAP, CHIP_TEXT_VARIANT, KEYS } from './key-bar-layout';
import { KeyButton } from './key-button';
import { SignatureStrip } from './signature-strip';
import type { CodeEditorController } from './use-code-editor';

const HIDE_KEYBOARD_KEY = { label: 'Hide keyboard', icon: 'chevron-down' } as const;

const SCROLLING_ROW_PROPS = {
  horizontal: true,
  keyboardShouldPersistTaps: 'always',
  showsHorizontalScrollIndicator: false,
} as const;

interface KeyBarProps {
  editor: CodeEditorController;
  /** The screen's main button, such as Run or Check. */
  action: ReactNode;
}

export function KeyBar({ editor, action }: KeyBarProps): ReactNode {
  const { vocabulary, canUndo, canRedo, dispatch, blur } = editor;
  // The typed character shows first, and fast typing skips the suggestions in between.
  const state = useDeferredValue(editor.state);
  const styles = useStyles();
  const help = getSignatureHelp(getCaretContext(state));
  return (
    <View role="toolbar" aria-label="Coding keys" style={styles.bar}>
      {help && (
        <SignatureStrip
          entry={help.entry}
          parameterLabel={help.currentParameter?.label}
          onOpen={blur}
        />
      )}
      <View style={styles.row}>
        <CompletionRow state={state} vocabulary={vocabulary} dispatch={dispatch} />
        {action}
      </View>
      <View style={styles.row}>
        <KeyRow canUndo={canUndo} canRedo={canRedo} dispatch={dispatch} />
        <KeyButton definition={HIDE_KEYBOARD_KEY} tone="selected" onPress={blur} />
      </View>
    </View>
  );
}

type CompletionRowProps = Pick<CodeEditorController, 'state' | 'vocabulary' | 'dispatch'>;

function CompletionRow({ state, vocabulary, dispatch }: CompletionRowProps): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const isScrolledRef = useRef(false);

  // The best completion of each new list is its first.
  useEffect(() => {
    if (isScrolledRef.current) scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  }, [state]);

  return (
    <ScrollView
      ref={scrollViewRef}
      {...SCROLLING_ROW_PROPS}
      contentContainerStyle={styles.chips}
      onScroll={({ nativeEvent }) => {
        isScrolledRef.current = nativeEvent.contentOffset.x > 0;
      }}
    >
      {getCompletions(state, vocabulary).map(({ label, operation }, index) => (
        <Chip
          key={index}
          label={`Insert ${label}`}
          text={label}
          textVariant={CHIP_TEXT_VARIANT}
          onPress={() => dispatch({ type: 'operationRequested', operation })}
        />
      ))}
    </ScrollView>
  );
}

type KeyRowProps = Pick<CodeEditorController, 'canUndo' | 'canRedo' | 'dispatch'>;

function KeyRow({ canUndo, canRedo, dispatch }: KeyRowProps): ReactNode {
  return (
    <ScrollView {...SCROLLING_ROW_PROPS}>
      {KEYS.map((definition) => (
        <KeyButton
          key={definition.label}
          definition={definition}
          isDisabled={
            (definition.action.type === 'undoRequested' && !canUndo) ||
            (definition.action.type === 'redoRequested' && !canRedo)
          }
          onPress={() => dispatch(definition.action)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: BAR_PADDING,
    padding: BAR_PADDING,
    borderTopWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', gap: BAR_PADDING, minHeight: MIN_TOUCH_SIZE },
  chips: { alignItems: 'center', gap: CHIP_GAP },
}));
