import type { ComponentType } from 'react';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  byteCount: number | undefined;
  /** The value to append to a `FormData` to upload the file. */
  formDataPart: Blob;
}

export interface DatePickerProps {
  initialDate: Date;
  onSelect: (date: Date) => void;
  onDismiss: () => void;
}

/** The phone features that the entry point hands to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  shareText: (message: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
  /** Deletes the copies that `shareFile` and `pickFile` left on the phone. */
  deleteTemporaryFiles: () => Promise<void>;
  /** Shows the platform's calendar while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
}
