import { networkInterfaces } from 'node:os';

/** Each port's name is also the environment variable that overrides it. */
export const ports = {
  API_PORT: Number(process.env.API_PORT || 8000),
  METRO_PORT: Number(process.env.METRO_PORT || 8081),
  PREVIEW_PORT: Number(process.env.PREVIEW_PORT || 8082),
  INBOX_PORT: Number(process.env.INBOX_PORT || 8025),
  SMTP_SINK_PORT: Number(process.env.SMTP_SINK_PORT || 1025),
};

/** This computer's address as a phone on the same network reaches it. */
export const lanHost = process.env.LAN_HOST || findLanAddress();

export const phoneAppUrl = `exp://${lanHost}:${ports.METRO_PORT}`;
export const phoneApiUrl = `http://${lanHost}:${ports.API_PORT}`;

export function getLoopbackUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return lanInterface?.address ?? '127.0.0.1';
}
