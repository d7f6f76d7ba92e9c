import { useEffect, useState } from 'react';

import { waitUntilStored } from '@/store/thunks/storage';

import { useAppDispatch, useAppSelector } from './use-store';

/** Whether storage holds the state in which `value` first appeared. A successful retry counts. */
export function useIsStored(value: string | object | null | undefined): boolean {
  const dispatch = useAppDispatch();
  const writeFailure = useAppSelector((state) => state.deviceStatus.writeFailure);
  const [storedValue, setStoredValue] = useState<typeof value>();
  useEffect(() => {
    if (!value) return;
    dispatch(waitUntilStored()).then((isStored) => {
      if (isStored) setStoredValue(value);
    });
  }, [dispatch, value, writeFailure]);
  return Boolean(value) && value === storedValue;
}
