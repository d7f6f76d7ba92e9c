import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Appearance } from 'react-native';

import { NativeCodeInput } from '@/components/editor/native-code-input';
import { NativeTimePicker } from '@/components/settings/native-time-picker';
import type { Services } from '@/hooks/use-services';
import { deviceFilePicker } from '@/services/device-file-picker';
import { deviceReminders } from '@/services/device-reminders';
import { createDevicePython } from '@/services/python/device-python';

export const deviceServices: Services = {
  ...createDevicePython(),
  reminders: deviceReminders,
  storage: AsyncStorage,
  filePicker: deviceFilePicker,
  generateId: randomUUID,
  CodeInput: NativeCodeInput,
  TimePicker: NativeTimePicker,
  setNativeTheme: (theme) => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
