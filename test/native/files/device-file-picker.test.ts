import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { deviceFilePicker } from '@/services/device-file-picker';

let pickedFile;

beforeEach(() => {
  pickedFile = new File(Paths.document, 'bank.csv');
  pickedFile.write('a;b');
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: pickedFile, canceled: false });
});

it('returns the name and the bytes', async () => {
  expect(await deviceFilePicker.pickFile(3)).toEqual({ name: 'bank.csv', base64: 'YTti' });
});

it('refuses a file above maxByteCount', async () => {
  expect(await deviceFilePicker.pickFile(2)).toBe('too_large');
});

it('returns null when the learner cancels', async () => {
  File.pickFileAsync.mockResolvedValue({ result: null, canceled: true });
  expect(await deviceFilePicker.pickFile(3)).toBeNull();
});

it('leaves nothing in the cache', async () => {
  await deviceFilePicker.pickFile(3);
  expect(new Directory(Paths.cache).list()).toEqual([]);
});

it("deletes the iOS picker's copy, and never the learner's document on Android", async () => {
  await deviceFilePicker.pickFile(3);
  expect(pickedFile.exists).toBe(Platform.OS === 'android');
});
