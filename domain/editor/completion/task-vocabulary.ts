import type { InlineSpan, MarkdownBlock } from '@/types/content';

function getCodeSpanTexts(spans: InlineSpan[]): string[] {
  return spans.filter((span) => span.style === 'code').map((span) => span.text);
}

function getLiteralTexts(block: MarkdownBlock): string[] {
  switch (block.kind) {
    case 'paragraph':
    case 'tip':
      return getCodeSpanTexts(block.spans);
    case 'list':
      return block.items.flatMap(getCodeSpanTexts);
    case 'code':
      return [block.code, block.output ?? ''];
    case 'output':
      return [block.text];
    case 'diagram':
      return [];
  }
}

/** Returns the names and output that a task shows, which the learner has to copy exactly. */
export function getTaskVocabulary(body: MarkdownBlock[]): string {
  return body.flatMap(getLiteralTexts).join('\n');
}
