import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';
import type { DeviceServices, PickedFile, SharedFile } from './types';

async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}

async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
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

export const deviceServices: DeviceServices = {
  secureStorage: {
    getItem: SecureStore.getItemAsync,
    setItem: SecureStore.setItemAsync,
    removeItem: SecureStore.deleteItemAsync,
  },
  shareText,
  shareFile,
  pickFile,
  DatePicker: NativeDatePicker,
};
