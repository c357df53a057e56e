import type { ApiClient } from './client';
import { ApiError } from './errors';
import type { ImportLayout, ImportPreview } from './types';
import { MAX_UPLOAD_MEGABYTES } from '../config/limits';
import type { PickedFile } from '../services/types';

const MAX_UPLOAD_BYTE_COUNT = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
// The timeout covers the whole transfer, and the largest file takes 40 s at 1 Mbit/s.
const UPLOAD_TIMEOUT_MS = 60_000;

export type ImportSource = { file: PickedFile } | { text: string };

export interface ImportRequest {
  source: ImportSource;
  layout?: ImportLayout;
}

function checkFileSize({ byteCount = 0 }: PickedFile): void {
  if (byteCount <= MAX_UPLOAD_BYTE_COUNT) return;
  throw new ApiError({
    errorCode: 'payload_too_large',
    detail: `This file is larger than ${MAX_UPLOAD_MEGABYTES} MB.`,
    field: 'file',
  });
}

export async function previewImport(
  client: ApiClient,
  { source, layout = {} }: ImportRequest,
): Promise<ImportPreview> {
  const formData = new FormData();
  if ('file' in source) {
    checkFileSize(source.file);
    formData.append('file', source.file.formDataPart);
  } else {
    formData.append('text', source.text);
  }
  for (const [name, index] of Object.entries(layout)) {
    if (typeof index === 'number') formData.append(name, String(index));
  }

  return client.request('POST', '/libraries/import', {
    data: formData,
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
