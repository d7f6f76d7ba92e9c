import type { ReferenceEntry, ReferenceKind, ReferenceParameter } from '@/types/reference';

const LANGUAGE_KINDS: ReferenceKind[] = ['keyword', 'operator', 'syntax', 'term'];

/** True when the entry describes a Python object rather than the language itself. */
export function isLibraryEntry({ kind }: Pick<ReferenceEntry, 'kind'>): boolean {
  return !LANGUAGE_KINDS.includes(kind);
}

export function getQualifiedName({ owner, name }: Pick<ReferenceEntry, 'owner' | 'name'>): string {
  return owner === undefined ? name : `${owner}.${name}`;
}

/** `key` for `key=None`; null for a positional parameter. */
export function getKeywordName({ label }: Pick<ReferenceParameter, 'label'>): string | null {
  return /^(\w+)=/.exec(label)?.[1] ?? null;
}
