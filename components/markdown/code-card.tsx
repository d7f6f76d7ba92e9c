import type { ReactNode } from 'react';

import { HighlightedCode } from '@/components/code/highlighted-code';
import { OutputPanel } from '@/components/console/output-panel';
import { Card } from '@/components/ui/card';

interface CodeCardProps {
  code: string;
  output?: string;
  errorText?: string;
  hasLineNumbers?: boolean;
}

/** Read-only code, with what it prints underneath. */
export function CodeCard({ code, output, errorText, hasLineNumbers }: CodeCardProps): ReactNode {
  return (
    <Card isFlush color="codeBackground">
      <HighlightedCode code={code.trimEnd()} hasLineNumbers={hasLineNumbers} />
      {output || errorText ? <OutputPanel text={output ?? ''} errorText={errorText} /> : null}
    </Card>
  );
}
