import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { DiagramCard } from '@/components/diagram/diagram-card';
import { AppText } from '@/components/ui/app-text';
import { InlineText } from '@/components/ui/inline-text';
import { Column, Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { SpeechBubble } from '@/components/ui/speech-bubble';
import type { TextVariant } from '@/constants/theme';
import type { CodeLinkResolver } from '@/hooks/use-reference-links';
import type { MarkdownBlock } from '@/types/content';

import { CodeCard, OutputCard } from './code-card';

interface MarkdownProps {
  blocks: MarkdownBlock[];
  variant?: TextVariant;
  resolveCodeLink?: CodeLinkResolver;
}

/** Renders its blocks as siblings; the parent's gap spaces them. */
export function Markdown({ blocks, ...blockProps }: MarkdownProps): ReactNode {
  return blocks.map((block, index) => <Block key={index} block={block} {...blockProps} />);
}

type BlockProps = Omit<MarkdownProps, 'blocks'> & { block: MarkdownBlock };

function Block({ block, variant = 'body', resolveCodeLink }: BlockProps): ReactNode {
  switch (block.kind) {
    case 'paragraph':
      return <InlineText spans={block.spans} variant={variant} resolveCodeLink={resolveCodeLink} />;
    case 'list':
      return (
        <Column gap="xs">
          {block.items.map((spans, index) => (
            <Row key={index} gap="sm" style={styles.listItem}>
              <AppText variant={variant} color="link">
                {block.isOrdered ? `${index + 1}.` : '•'}
              </AppText>
              <InlineText
                spans={spans}
                variant={variant}
                resolveCodeLink={resolveCodeLink}
                style={styles.listText}
              />
            </Row>
          ))}
        </Column>
      );
    case 'tip':
      return (
        <Row gap="sm">
          <Mascot pose="thinking" size={96} />
          <SpeechBubble tailSide="left">
            <InlineText spans={block.spans} variant="bodySmall" resolveCodeLink={resolveCodeLink} />
          </SpeechBubble>
        </Row>
      );
    case 'code':
      return <CodeCard code={block.code} output={block.output} />;
    case 'output':
      return <OutputCard text={block.text} />;
    case 'diagram':
      return block.diagram && <DiagramCard diagram={block.diagram} />;
  }
}

const styles = StyleSheet.create({
  listItem: { alignItems: 'flex-start' },
  listText: { flex: 1 },
});
