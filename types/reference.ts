import type { CodeStep, InlineSpan } from './content';

export type ReferenceKind =
  | 'keyword'
  | 'operator'
  | 'syntax'
  | 'builtin'
  | 'method'
  | 'attribute'
  | 'module'
  | 'function'
  | 'class'
  | 'exception'
  | 'term';

export interface ReferenceParameter {
  /** As in the signature: `items`, `*values` or, for a keyword parameter, `key=None`. */
  label: string;
  description: InlineSpan[];
}

export interface ReferenceEntry {
  id: string;
  kind: ReferenceKind;
  topic: string;
  /** As typed in code (`split`, `+=`), or as said (`f-string`, `argument`). */
  name: string;
  /** The type or module that has the member `name`: `str`, `math`, `pathlib.Path`. */
  owner?: string;
  /** `text.split(sep=None)` for a callable, or a pattern such as `for item in items:`. */
  signature?: string;
  summary: InlineSpan[];
  /** In the order of the signature. */
  parameters: ReferenceParameter[];
  example: Pick<CodeStep, 'code' | 'stdin' | 'inputFiles' | 'expectedOutput' | 'expectedError'>;
  mistake?: InlineSpan[];
  relatedIds: string[];
  /** The lesson step that teaches it, if one does. */
  stepId?: string;
  /** Further words that find it in Search. */
  aliases: string[];
  /** How often solutions and examples use `name` as a member or module. It orders completions. */
  usageCount?: number;
}

export type ParameterSummary = Pick<ReferenceParameter, 'label'>;

/** What completions, signature help, links and error explanations need of an entry. */
export interface ReferenceSummary extends Pick<
  ReferenceEntry,
  'id' | 'kind' | 'topic' | 'name' | 'owner' | 'signature' | 'usageCount'
> {
  /** The index in the curriculum of the lesson that teaches it, if one does. */
  lessonIndex?: number;
  summaryText: string;
  parameters: ParameterSummary[];
}
