import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';
import type { DeviceServices, PickedFile, SharedFile } from './types';

const EXPORT_DIRECTORY_NAME = 'Exports';
// expo-document-picker copies each picked file to this cache directory, on both platforms.
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

// iOS can launch the app while the phone is locked, and must not restore the token to another phone.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

/** The file outlives the call, because the receiving app may read it later. */
async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

async function pickFile(): Promise<PickedFile | null> {
  // No MIME type filter: file providers label CSV files inconsistently.
  const { assets } = await getDocumentAsync();
  const asset = assets?.[0];
  if (!asset) return null;

  // React Native's FormData uploads from this descriptor, which the DOM typings do not know.
  const descriptor = {
    uri: asset.uri,
    name: asset.name,
    type: asset.mimeType ?? 'application/octet-stream',
  };
  return { name: asset.name, byteCount: asset.size, formDataPart: descriptor as unknown as Blob };
}

async function deleteTemporaryFiles(): Promise<void> {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}

export const deviceServices: DeviceServices = {
  secureStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
    removeItem: SecureStore.deleteItemAsync,
  },
  shareText,
  shareFile,
  pickFile,
  deleteTemporaryFiles,
  DatePicker: NativeDatePicker,
};
