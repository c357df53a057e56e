import type { CDPSession, Page } from '@playwright/test';

export interface Phone {
  viewport: { width: number; height: number };
  insets: { top: number; bottom: number };
}

export const SMALL_PHONE: Phone = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

export const STANDARD_PHONE: Phone = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};

// An override belongs to the session that set it, so each page keeps one session.
const cdpSessions = new WeakMap<Page, CDPSession>();

export async function getCdpSession(page: Page): Promise<CDPSession> {
  const session = cdpSessions.get(page) ?? (await page.context().newCDPSession(page));
  cdpSessions.set(page, session);
  return session;
}

export async function emulatePhone(page: Page, { viewport, insets }: Phone): Promise<void> {
  await page.setViewportSize(viewport);
  const session = await getCdpSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}
