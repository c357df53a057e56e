import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceServices } from './expoServices';

jest.mock('@react-native-community/datetimepicker', () => jest.fn());
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareReport(content: number[]) {
  const bytes = Uint8Array.from(content);
  await deviceServices.shareFile({ name: '取締役会.pdf', mimeType: 'application/pdf', bytes });
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('a shared file keeps its non-Latin name', async () => {
  expect((await shareReport([1])).name).toBe('取締役会.pdf');
});

test('sharing a file again replaces its content', async () => {
  await shareReport([1, 2, 3]);

  const file = await shareReport([4]);

  expect([...file.bytesSync()]).toEqual([4]);
});

test('deleteTemporaryFiles deletes a shared file', async () => {
  const file = await shareReport([1]);

  await deviceServices.deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});

test("deleteTemporaryFiles deletes the picker's copy of a file", async () => {
  const file = new File(Paths.cache, 'DocumentPicker', 'register.xlsx');
  file.create({ intermediates: true });

  await deviceServices.deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});
