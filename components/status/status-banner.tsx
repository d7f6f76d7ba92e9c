import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '@/components/ui/footer';
import { Notice, type NoticeProps } from '@/components/ui/notice';

import { useStatusNotice } from './use-status-notice';

/** Every mounted screen has one, so only the focused one is drawn and announced. */
function NoticeFooter({ notice }: { notice: NoticeProps }): ReactNode {
  if (!useIsFocused()) return null;
  return (
    <Footer>
      <Notice {...notice} />
    </Footer>
  );
}

/** Shows a storage or reminder problem under a screen, where it covers none of its controls. */
export function ScreenStatusBanner({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const notice = useStatusNotice();
  return (
    <>
      <SafeAreaInsetsContext value={notice ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {notice && <NoticeFooter notice={notice} />}
    </>
  );
}

/** Shows the same problem above the tab bar, which already clears the home indicator. */
export function TabStatusBanner(): ReactNode {
  const insets = useSafeAreaInsets();
  const notice = useStatusNotice();
  if (!notice) return null;
  return (
    <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>
      <NoticeFooter notice={notice} />
    </SafeAreaInsetsContext>
  );
}
