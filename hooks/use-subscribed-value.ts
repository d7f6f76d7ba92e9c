import { useSyncExternalStore } from 'react';

/** Like `useSyncExternalStore`, which in React 19.2 can miss a change while an `Activity` is hidden. */
export function useSubscribedValue<Value>(
  subscribe: (listener: () => void) => () => void,
  getValue: () => Value,
): Value {
  return useSyncExternalStore((listener) => {
    listener();
    return subscribe(listener);
  }, getValue);
}
