import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';

import { useSubscribedValue } from './use-subscribed-value';

/** Like `useIsFocused`, which throws outside a navigator. There this hook returns true. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);

  function subscribeToFocus(listener: () => void): () => void {
    const removeFocusListener = navigation?.addListener('focus', listener);
    const removeBlurListener = navigation?.addListener('blur', listener);
    return () => {
      removeFocusListener?.();
      removeBlurListener?.();
    };
  }

  return useSubscribedValue(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
