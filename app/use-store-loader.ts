import { useEffect, useState } from 'react';

import type { AppFailure } from '@/components/status/recovery-screen';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { AppStore } from '@/store/create-store';
import { NewerFormatError } from '@/store/persistence/load-records';
import { openStore } from '@/store/persistence/open-store';

/** Neither field is set while the store loads for the first time. */
interface LoadOutcome {
  store?: AppStore;
  failure?: AppFailure;
}

function loadStore(storage: KeyValueStorage): Promise<LoadOutcome> {
  return openStore(storage).then(
    (store) => ({ store }),
    (error) => ({
      failure: error instanceof NewerFormatError ? 'newer_format' : 'storage_unavailable',
    }),
  );
}

export function useStoreLoader(storage: KeyValueStorage): LoadOutcome & { retry: () => void } {
  const [outcome, setOutcome] = useState<LoadOutcome>({});
  useEffect(() => {
    loadStore(storage).then(setOutcome);
  }, [storage]);
  return { ...outcome, retry: () => loadStore(storage).then(setOutcome) };
}
