import { expect } from '@playwright/test';

import { getApiUrl } from './environment';

export interface Email {
  subject: string;
  text: string;
  html: string;
  attachments: { filename: string; contentType: string; base64Content: string }[];
}

/** Newest first. */
export async function listEmails(recipient: string): Promise<Email[]> {
  const response = await fetch(`${getApiUrl()}/inbox/emails?${new URLSearchParams({ recipient })}`);
  return response.json();
}

/** Resolves to the newest email to `recipient` whose subject matches. */
export async function waitForEmail(recipient: string, subjectPattern: RegExp): Promise<Email> {
  async function findEmail(): Promise<Email | undefined> {
    return (await listEmails(recipient)).find(({ subject }) => subjectPattern.test(subject));
  }

  await expect.poll(findEmail, `An email to ${recipient} matches ${subjectPattern}`).toBeDefined();
  return (await findEmail())!;
}

export async function readSignInCode(recipient: string): Promise<string> {
  const codePattern = /\b\d{6}\b/;
  const { subject } = await waitForEmail(recipient, codePattern);
  return codePattern.exec(subject)![0];
}
