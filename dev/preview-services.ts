import { randomUUID } from 'expo-crypto';
import mapValues from 'lodash/mapValues';

import type { Services } from '@/hooks/use-services';
import { DEFAULT_RUN_TIMEOUTS, type RunTimeouts } from '@/services/python/run-timeouts';

import { BrowserCodeInput } from './browser-code-input';
import { browserFilePicker } from './browser-file-picker';
import { browserStorage } from './browser-storage';
import { BrowserTimePicker } from './browser-time-picker';
import { createFakeReminders } from './fake-reminders';
import { createLazyRunner } from './python/lazy-runner';
import { createPreviewPython } from './python/preview-python';

/** Read at each use, so that the preview page's checkboxes take effect without a reload. */
function hasFault(name: 'notifications' | 'storage' | 'python'): boolean {
  return new URLSearchParams(location.search).getAll('fault').includes(name);
}

/** The URL parameters `runTimeoutMs` and `watchdogTimeoutMs` replace the app's values. */
function getTimeouts(): RunTimeouts {
  const parameters = new URLSearchParams(location.search);
  return mapValues(DEFAULT_RUN_TIMEOUTS, (defaultMs, name) =>
    Number(parameters.get(name) ?? defaultMs),
  );
}

function simulateStorageFault(keys: readonly string[]): void {
  if (hasFault('storage')) throw new Error(`Simulated write failure for keys "${keys}"`);
}

export function createPreviewServices(): Services {
  const parameters = new URLSearchParams(location.search);
  const { pythonRunner, shellRunner, PythonHost } = createPreviewPython({
    shouldFailToStart: () => hasFault('python'),
    engineName: parameters.get('engine') ?? '',
    getTimeouts,
  });
  const isLazy = parameters.get('pythonStart') === 'lazy';
  return {
    pythonRunner: isLazy && !hasFault('python') ? createLazyRunner(pythonRunner) : pythonRunner,
    shellRunner,
    PythonHost,
    reminders: Object.defineProperty(createFakeReminders(), 'permission', {
      get: () => (hasFault('notifications') ? 'denied' : 'granted'),
    }),
    storage: {
      ...browserStorage,
      setItem: async (key, value) => {
        simulateStorageFault([key]);
        await browserStorage.setItem(key, value);
      },
      multiRemove: async (keys) => {
        simulateStorageFault(keys);
        await browserStorage.multiRemove(keys);
      },
    },
    filePicker: browserFilePicker,
    generateId: randomUUID,
    CodeInput: BrowserCodeInput,
    TimePicker: BrowserTimePicker,
    setNativeTheme: (theme) => {
      document.documentElement.style.colorScheme = theme === 'system' ? 'light dark' : theme;
    },
  };
}
