import type { ApiClient } from './client';
import type { Round } from './types';
import type { SharedFile } from '../services/types';

// At up to 4 bytes a character, this keeps a name under the file systems' limit of 255 bytes.
const MAX_FILE_TITLE_LENGTH = 50;

const EXPORT_FILES = {
  png: { name: 'matrix.png', mimeType: 'image/png' },
  pdf: { name: 'report.pdf', mimeType: 'application/pdf' },
  xlsx: {
    name: 'register.xlsx',
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  },
  csv: { name: 'register.csv', mimeType: 'text/csv' },
};

export type ExportFormat = keyof typeof EXPORT_FILES;

export interface ExportRequest {
  reviewTitle: string;
  round: Pick<Round, 'id' | 'number'>;
  format: ExportFormat;
}

/** Keeps only the title's letters and digits, so that the name is safe in a path and a URL. */
function getFileName({ reviewTitle, round, format }: ExportRequest): string {
  const shortTitle = Array.from(reviewTitle).slice(0, MAX_FILE_TITLE_LENGTH).join('');
  const words = shortTitle.match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return [...words, 'round', round.number, EXPORT_FILES[format].name].join('-');
}

export async function downloadExport(
  client: ApiClient,
  request: ExportRequest,
): Promise<SharedFile> {
  const { name, mimeType } = EXPORT_FILES[request.format];
  const content = await client.request<ArrayBuffer>('GET', `/rounds/${request.round.id}/${name}`, {
    responseType: 'arraybuffer',
  });
  return { name: getFileName(request), mimeType, bytes: new Uint8Array(content) };
}
