import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

// Playwright's web server and global setup set both variables before any worker starts.

export function getApiUrl(): string {
  return String(process.env.E2E_API_URL);
}

export function getPreviewUrl(): string {
  return new URL(String(process.env.PREVIEW_URL)).origin;
}
