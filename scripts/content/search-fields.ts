import uniq from 'lodash/uniq';

import { getById } from '@/domain/curriculum';
import { joinSpanText } from '@/domain/inline-spans';
import { getKeywordName, getQualifiedName } from '@/domain/reference/entry';
import type { IndexedFields } from '@/domain/search/search-index';
import type { ReferenceEntry } from '@/types/reference';

import type { CompiledContent } from './compile-content';

type Fields = Partial<IndexedFields>;

function getEntryFields(entry: ReferenceEntry): Fields {
  const { name, kind, aliases, owner, topic, summary, parameters, mistake = [] } = entry;
  const nameWithKind = `${name} ${kind === 'builtin' ? 'function' : kind}`;
  const bareName = name.replace(/__/g, '');
  return {
    names: [getQualifiedName(entry), nameWithKind].join('\n'),
    aliases: [bareName, ...aliases].join('\n'),
    title: uniq([owner, name, bareName]).join(' '),
    keywords: [...aliases, ...parameters.map(getKeywordName), joinSpanText(summary)].join(' '),
    text: [topic, owner, kind, joinSpanText(mistake)].join(' '),
  };
}

/** A lesson is also found by the titles of its explanations and by the entries that it teaches. */
function getLessonFields(
  { searchDocuments, reference }: CompiledContent,
  lessonId: string,
): Fields {
  const stepTitles = searchDocuments
    .filter(({ target }) => target.type === 'step' && target.lessonId === lessonId)
    .filter(({ kind }) => kind === 'text' || kind === 'code')
    .map(({ title }) => title);
  const entryNames = reference
    .filter(({ stepId }) => stepId?.startsWith(`${lessonId}/`))
    .map(({ name }) => name);
  return { keywords: [...stepTitles, ...entryNames].join(' ') };
}

/** What the search index holds for each search document. */
export function listIndexedFields(content: CompiledContent): IndexedFields[] {
  return content.searchDocuments.map(({ kind, target, title, text }, id) => ({
    id,
    // The front of a card is a question, not a name.
    names: kind === 'card' ? undefined : title,
    title,
    text,
    ...(target.type === 'reference' && getEntryFields(getById(content.reference, target.entryId))),
    ...(target.type === 'step' && kind === 'lesson' && getLessonFields(content, target.lessonId)),
  }));
}
