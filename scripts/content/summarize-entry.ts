import pick from 'lodash/pick';

import { joinSpanText } from '@/domain/inline-spans';
import type { ReferenceEntry, ReferenceSummary } from '@/types/reference';

export function summarizeEntry(entry: ReferenceEntry): ReferenceSummary {
  return {
    ...pick(entry, 'id', 'kind', 'topic', 'name', 'owner', 'signature', 'usageCount'),
    summaryText: joinSpanText(entry.summary),
    parameters: entry.parameters.map(({ label }) => ({ label })),
  };
}
