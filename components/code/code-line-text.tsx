import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { splitSourceLines } from '@/domain/syntax/source-lines';
import { getTextRuns } from '@/domain/syntax/text-runs';

import { ColoredRuns } from './colored-runs';

/** One highlighted line as ordinary text, which wraps and can be the content of a button. */
export function CodeLineText({ code }: { code: string }): ReactNode {
  return (
    <AppText variant="codeSmall" color="codeText">
      <ColoredRuns runs={getTextRuns(splitSourceLines(code))} />
    </AppText>
  );
}
