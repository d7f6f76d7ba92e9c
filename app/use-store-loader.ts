import { useEffect, useState } from 'react';

import type { AppFailure } from '@/components/status/recovery-screen';
import type { Services } from '@/hooks/use-services';
import { curriculum, loadLessonContent } from '@/services/curriculum';
import { NewerFormatError } from '@/store/persistence/load-records';
import { openStore, type OpenedStore } from '@/store/persistence/open-store';

/** Neither field is set while the store loads for the first time. */
interface LoadOutcome {
  openedStore?: OpenedStore;
  failure?: AppFailure;
}

function loadStore({ storage, generateId }: Services): Promise<LoadOutcome> {
  return openStore(storage, { curriculum, loadLessonContent, generateId }).then(
    (openedStore) => ({ openedStore }),
    (error) => ({
      failure: {
        kind: error instanceof NewerFormatError ? 'newer_format' : 'storage_unavailable',
        error,
      },
    }),
  );
}

export function useStoreLoader(services: Services): LoadOutcome & { retry: () => void } {
  const [outcome, setOutcome] = useState<LoadOutcome>({});
  useEffect(() => {
    loadStore(services).then(setOutcome);
  }, [services]);
  return { ...outcome, retry: () => loadStore(services).then(setOutcome) };
}
