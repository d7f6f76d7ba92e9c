import difference from 'lodash/difference';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '@/components/ui/footer';
import { Notice, type NoticeProps } from '@/components/ui/notice';
import { formatCount } from '@/domain/format-count';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { flushRequested } from '@/store/persistence/persistence-middleware';
import { selectSettings } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';

const WRITE_FAILURE_MESSAGES = {
  storage_full:
    'Storage is full, so your latest changes aren’t saved. Free some space, then retry.',
  record_too_large:
    'A program is too large to save. Shorten its code or files. Everything else is saved.',
  other: 'Your latest changes couldn’t be saved. They’re still here while the app is open.',
};

function useStorageNotice(): NoticeProps | null {
  const dispatch = useAppDispatch();
  const { writeFailure, corruptKeys } = useAppSelector((state) => state.deviceStatus);
  const { acknowledgedDamagedKeys } = useAppSelector(selectSettings);
  if (writeFailure) {
    return {
      tone: 'error',
      message: WRITE_FAILURE_MESSAGES[writeFailure],
      action: { label: 'Retry', onPress: () => dispatch(flushRequested()) },
    };
  }

  const corruptCount = difference(corruptKeys, acknowledgedDamagedKeys).length;
  if (corruptCount === 0) return null;
  return {
    tone: 'info',
    message: `${formatCount(corruptCount, 'saved record')} couldn’t be read. Nothing was deleted, and everything else has loaded.`,
    action: {
      label: 'OK',
      onPress: () => dispatch(settingsChanged({ acknowledgedDamagedKeys: corruptKeys })),
    },
  };
}

/** Shows a storage problem under `children`, where it covers none of their controls. */
export function StorageBanner({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const notice = useStorageNotice();
  return (
    <>
      <SafeAreaInsetsContext.Provider value={notice ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext.Provider>
      {notice && (
        <Footer>
          <Notice {...notice} />
        </Footer>
      )}
    </>
  );
}
