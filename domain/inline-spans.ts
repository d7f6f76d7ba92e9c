import type { InlineSpan } from '@/types/content';

export function joinSpanText(spans: InlineSpan[]): string {
  return spans.map((span) => span.text).join('');
}
