import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { Provider as StoreProvider } from 'react-redux';

import { useAppStore } from '@/hooks/use-store';

/**
 * Notifies a screen of store changes only while it is focused, and once when it gains focus. An
 * answer in a lesson thus renders none of the screens below it. `getState` is always current.
 */
export function ScreenStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const store = useAppStore();
  const navigation = useNavigation();
  const screenStore = useMemo(() => {
    function subscribe(listener: () => void): () => void {
      const removeFocusListener = navigation.addListener('focus', listener);
      const unsubscribe = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    }
    return { ...store, subscribe };
  }, [navigation, store]);
  return <StoreProvider store={screenStore}>{children}</StoreProvider>;
}
