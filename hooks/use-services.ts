import { createContext, useContext, type ComponentType } from 'react';

import type { CodeInputProps } from '@/services/code-input';
import type { FilePicker } from '@/services/file-picker';
import type { KeyValueStorage } from '@/services/key-value-storage';
import type { Reminders } from '@/services/reminders';
import type { TimePickerProps } from '@/services/time-picker';
import type { Settings } from '@/types/learner';
import type { PythonRunner } from '@/types/python';

/** Everything that an entry point supplies to the app. */
export interface Services {
  pythonRunner: PythonRunner;
  /** A second interpreter, which starts when the shell is first opened. */
  shellRunner: PythonRunner;
  reminders: Reminders;
  storage: KeyValueStorage;
  filePicker: FilePicker;
  /** Returns a new UUID. */
  generateId: () => string;
  /** Themes what the system draws: the keyboard, pickers and text selection menus. */
  setNativeTheme: (theme: Settings['theme']) => void;
  PythonHost: ComponentType;
  CodeInput: ComponentType<CodeInputProps>;
  TimePicker: ComponentType<TimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
