import { findEntryForCode } from '@/domain/reference/lookup';
import { loadReferenceIndex } from '@/domain/reference/summaries';

import { useAppNavigation } from './use-app-navigation';

/** Returns the press handler of inline `code`, or undefined when it is not a link. */
export type CodeLinkResolver = (code: string) => (() => void) | undefined;

export function useReferenceLinks(): CodeLinkResolver {
  const navigation = useAppNavigation();
  return (code) => {
    const entry = findEntryForCode(loadReferenceIndex(), code);
    return entry && (() => navigation.navigate('ReferenceEntry', { entryId: entry.id }));
  };
}
