import { MAX_SNIPPET_TITLE_LENGTH } from '@/constants/limits';

export const DEFAULT_SNIPPET_TITLE = 'Untitled';

export function normalizeSnippetTitle(typedTitle: string): string {
  return typedTitle.replace(/\s+/g, ' ').trim() || DEFAULT_SNIPPET_TITLE;
}

/** Returns the message to show, or null when the title can be saved. */
export function validateSnippetTitle(typedTitle: string): string | null {
  const characterCount = Array.from(normalizeSnippetTitle(typedTitle)).length;
  if (characterCount <= MAX_SNIPPET_TITLE_LENGTH) return null;
  return `A title can have up to ${MAX_SNIPPET_TITLE_LENGTH} characters. This one has ${characterCount}.`;
}
