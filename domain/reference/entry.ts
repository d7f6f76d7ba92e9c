import type { ReferenceEntry, ReferenceKind, ReferenceParameter } from '@/types/reference';

const LANGUAGE_KINDS: ReferenceKind[] = ['keyword', 'operator', 'syntax', 'term'];
const CALLABLE_KINDS: ReferenceKind[] = ['builtin', 'method', 'function', 'class', 'exception'];

/** True when the entry describes a Python object rather than the language itself. */
export function isLibraryEntry({ kind }: Pick<ReferenceEntry, 'kind'>): boolean {
  return !LANGUAGE_KINDS.includes(kind);
}

export function isCallable({ kind }: Pick<ReferenceEntry, 'kind'>): boolean {
  return CALLABLE_KINDS.includes(kind);
}

export function getQualifiedName({ owner, name }: Pick<ReferenceEntry, 'owner' | 'name'>): string {
  return owner === undefined ? name : `${owner}.${name}`;
}

/** `key` for `key=None`; null for a positional parameter. */
export function getKeywordName({ label }: Pick<ReferenceParameter, 'label'>): string | null {
  return /^(\w+)=/.exec(label)?.[1] ?? null;
}

/** How a list names the entry: `text.split()`, `math.pi`, `for`. */
export function getEntryTitle(
  entry: Pick<ReferenceEntry, 'kind' | 'owner' | 'name' | 'signature'>,
): string {
  const signature = isLibraryEntry(entry) ? entry.signature : undefined;
  if (signature && entry.kind === 'attribute') return signature;
  return signature?.endsWith(')') ? signature.replace(/\(.*/, '()') : getQualifiedName(entry);
}

export function hasCodeTitle({ kind }: Pick<ReferenceEntry, 'kind'>): boolean {
  return kind !== 'term' && kind !== 'syntax';
}

/** Keys the "Try it" draft. No other content id has a colon. */
export function getEntryDraftId(entryId: string): string {
  return `reference:${entryId}`;
}
