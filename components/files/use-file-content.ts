import { useEffect, useState } from 'react';

import { useFileStore } from '@/hooks/use-file-store';
import type { ContentReference } from '@/types/files';
import type { FileContent } from '@/types/python';

/** Undefined while it loads, and null when it is unreadable. Remount by `key` for another file. */
export function useFileContent(reference: ContentReference): FileContent | null | undefined {
  const fileStore = useFileStore();
  const cachedContent = fileStore.getCachedContent(reference);
  const [loadedContent, setLoadedContent] = useState<FileContent | null>();
  useEffect(() => {
    if (cachedContent !== undefined) return;
    fileStore.readContent(reference).then(setLoadedContent, () => setLoadedContent(null));
  }, [fileStore, reference, cachedContent]);
  return cachedContent ?? loadedContent;
}
