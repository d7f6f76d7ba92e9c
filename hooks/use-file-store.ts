import type { FileStore } from '@/services/file-store';
import { getFileStore } from '@/store/thunks/storage';

import { useAppDispatch } from './use-store';

export function useFileStore(): FileStore {
  const dispatch = useAppDispatch();
  return dispatch(getFileStore());
}
