import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HighlightedCode } from '@/components/code/highlighted-code';
import { OutputPanel } from '@/components/console/output-panel';
import { countWidestLineColumns } from '@/domain/syntax/columns';

import { CopyButton } from './copy-button';
import { FittedCodeFrame, GUTTER_COLUMN_COUNT } from './fitted-code-frame';

interface CodeCardProps {
  code: string;
  output?: string;
  errorText?: string;
  hasLineNumbers?: boolean;
  isCopyable?: boolean;
}

/** Read-only code, with what it prints underneath. */
export function CodeCard({
  code,
  output = '',
  errorText,
  hasLineNumbers,
  isCopyable = true,
}: CodeCardProps): ReactNode {
  const codeColumnCount = countWidestLineColumns(code) + (hasLineNumbers ? GUTTER_COLUMN_COUNT : 0);
  return (
    <View>
      <FittedCodeFrame columnCount={Math.max(codeColumnCount, countWidestLineColumns(output))}>
        <HighlightedCode code={code.trimEnd()} hasLineNumbers={hasLineNumbers} />
        {output || errorText ? <OutputPanel text={output} errorText={errorText} /> : null}
      </FittedCodeFrame>
      {isCopyable && <CopyButton code={code} />}
    </View>
  );
}

export function OutputCard({ text }: { text: string }): ReactNode {
  return (
    <FittedCodeFrame columnCount={countWidestLineColumns(text)}>
      <OutputPanel text={text} isLabelHidden />
    </FittedCodeFrame>
  );
}
