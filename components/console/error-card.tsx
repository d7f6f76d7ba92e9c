import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { InlineText } from '@/components/ui/inline-text';
import { Column } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { getById } from '@/domain/curriculum';
import { explainError } from '@/domain/errors/explain-error';
import type { RunOutcome } from '@/domain/errors/match-rule';
import { getEntryTitle } from '@/domain/reference/entry';
import { loadReferenceSummaries } from '@/domain/reference/summaries';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { InlineSpan } from '@/types/content';

import { FixOffer } from './fix-offer';

function splitCodeSpans(message: string): InlineSpan[] {
  return message
    .split('`')
    .map((text, index) => (index % 2 === 1 ? { text, style: 'code' } : { text }));
}

/** The mascot's explanation of a failed run. Renders nothing for any other result. */
export function ErrorCard({ result, code }: { result: RunOutcome; code: string }): ReactNode {
  const isShortWindow = useIsShortWindow();
  const explanation = explainError(result, code);
  if (!explanation) return null;
  const modulePath = result.error?.module?.path;
  const fixOffer = result.repair?.fix && (
    <FixOffer fix={result.repair.fix} failedCode={result.error?.module?.source ?? code} />
  );
  return (
    <Card role="group" aria-label="Explanation" style={styles.card}>
      {!isShortWindow && <Mascot pose="thinking" size={48} />}
      <Column gap="none" isFlexible>
        <AppText variant="strong">{explanation.title}</AppText>
        {modulePath !== undefined && (
          <AppText variant="captionStrong" color="textSecondary">
            {explanation.line === null
              ? `In ${modulePath}`
              : `In ${modulePath}, line ${explanation.line}`}
          </AppText>
        )}
        {/* A small phone's console shows the start of the card only. */}
        {isShortWindow && fixOffer}
        <InlineText spans={splitCodeSpans(explanation.message)} variant="bodySmall" />
        {!isShortWindow && fixOffer}
        <EntryLink entryId={explanation.entryId} />
      </Column>
    </Card>
  );
}

function EntryLink({ entryId }: { entryId: string }): ReactNode {
  const navigation = useAppNavigation();
  const label = `Reference: ${getEntryTitle(getById(loadReferenceSummaries(), entryId))}`;
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={() => navigation.push('ReferenceEntry', { entryId })}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <AppText variant="strong" color="link">
        {label}&nbsp;›
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.sm, padding: 10 },
  link: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -10,
    paddingVertical: SPACING.sm,
  },
  pressed: { opacity: DISABLED_OPACITY },
});
