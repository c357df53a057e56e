import { getDocumentAsync } from 'expo-document-picker';

import { BrowserDatePicker } from './BrowserDatePicker';
import type { DeviceServices, PickedFile, SharedFile } from '../../src/services/types';

async function showSharedText(message: string): Promise<void> {
  window.alert(`A phone opens its share sheet with this text:\n\n${message}`);
}

async function downloadFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  const file = assets?.[0]?.file;
  return file ? { name: file.name, byteCount: file.size, formDataPart: file } : null;
}

/** Stand-ins for the phone features that a browser lacks. */
export const browserServices: DeviceServices = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  shareText: showSharedText,
  shareFile: downloadFile,
  pickFile,
  // The browser makes no copies.
  deleteTemporaryFiles: async () => {},
  DatePicker: BrowserDatePicker,
};
