import { useState, type ReactNode } from 'react';

import { Markdown } from '@/components/markdown/markdown';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/chip';
import { Column, Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { MarkdownBlock } from '@/types/content';

interface HintPagerProps {
  hints: MarkdownBlock[][];
  revealedCount: number;
}

/** One hint at a time, starting with the latest. Earlier ones stay reachable at no cost. */
export function HintPager({ hints, revealedCount }: HintPagerProps): ReactNode {
  const [hintNumber, setHintNumber] = useState(revealedCount);
  const title = `Hint ${hintNumber} of ${hints.length}`;
  useAnnouncement(title);
  return (
    <Card>
      <Row gap="sm">
        <Mascot pose="thinking" size={48} />
        <Column isFlexible>
          <AppText variant="strong">{title}</AppText>
        </Column>
        {revealedCount > 1 && (
          <>
            <IconButton
              label="Earlier hint"
              icon="chevron-back"
              isDisabled={hintNumber === 1}
              onPress={() => setHintNumber(hintNumber - 1)}
            />
            <IconButton
              label="Later hint"
              icon="chevron-forward"
              isDisabled={hintNumber === revealedCount}
              onPress={() => setHintNumber(hintNumber + 1)}
            />
          </>
        )}
      </Row>
      <Markdown blocks={hints[hintNumber - 1] ?? []} />
    </Card>
  );
}
