import { diffWordsWithSpace } from 'diff';
import { createContext, use, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { SPACING } from '@/constants/theme';
import { getCommonPrefixLength } from '@/domain/common-prefix';
import { applyLineEdit, splitLines } from '@/domain/fixes/line-edit';
import { announceMessage } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';
import type { LineEdit } from '@/types/fixes';

/** The editor of the file in which the latest run failed. */
export interface FixTarget {
  code: string;
  replaceCode: (code: string, caretOffset: number) => void;
}

export const FixTargetContext = createContext<FixTarget | null>(null);

/** The line that `fix` changes, with "Fix it" or Undo until the learner edits `failedCode`. */
export function FixOffer({ fix, failedCode }: { fix: LineEdit; failedCode: string }): ReactNode {
  const styles = useStyles();
  const target = use(FixTargetContext);
  const lines = splitLines(failedCode);
  const reversal = { ...fix, text: lines[fix.lineNumber - 1] ?? '' };
  // An editor's line endings are "\n", whatever those of its file are.
  const oldCode = lines.join('\n');
  const isFixed = target?.code === applyLineEdit(oldCode, fix);

  function applyEdit(edit: LineEdit, announcement: string): void {
    const caretOffset = [...lines.slice(0, edit.lineNumber - 1), edit.text].join('\n').length;
    target?.replaceCode(applyLineEdit(oldCode, edit), caretOffset);
    announceMessage(announcement);
  }

  const fixedMessage = `Line ${fix.lineNumber} is fixed`;
  return (
    <View style={styles.offer}>
      <View style={styles.change}>
        <AppText variant="captionStrong" color="successText">
          {isFixed ? fixedMessage : `Change line ${fix.lineNumber}`}
        </AppText>
        <LineChange oldText={reversal.text} newText={fix.text} />
      </View>
      {(isFixed || target?.code === oldCode) && (
        <DoubleTapGuard key={String(isFixed)}>
          {isFixed ? (
            <Button
              label="Undo"
              accessibilityLabel="Undo the fix"
              isCompact
              onPress={() => applyEdit(reversal, 'The fix is undone')}
            />
          ) : (
            <Button
              label="Fix it"
              tone="success"
              isCompact
              onPress={() => applyEdit(fix, fixedMessage)}
            />
          )}
        </DoubleTapGuard>
      )}
    </View>
  );
}

function LineChange({ oldText, newText }: { oldText: string; newText: string }): ReactNode {
  const styles = useStyles();
  const sharedIndent = Math.min(getCommonPrefixLength(oldText, newText), newText.search(/\S/));
  const parts = diffWordsWithSpace(oldText.slice(sharedIndent), newText.slice(sharedIndent));
  return (
    <View accessible role="img" aria-label={newText.trim()}>
      <AppText variant="codeSmall">
        {parts.map(({ value, added, removed }, index) => (
          <Text key={index} style={[added && styles.added, removed && styles.removed]}>
            {value}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    marginVertical: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: SPACING.sm,
    backgroundColor: colors.successSurface,
  },
  change: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  added: { backgroundColor: colors.success, color: colors.onAccent },
  removed: {
    backgroundColor: colors.danger,
    color: colors.onAccent,
    textDecorationLine: 'line-through',
  },
}));
