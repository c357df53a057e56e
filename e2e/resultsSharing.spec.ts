import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import {
  createTeam,
  expect,
  failRoute,
  listEmails,
  tapButton,
  test,
  waitForEmail,
  type Team,
} from './support';
import { openResults } from './support/resultsScreens';
import { submitForTeam } from './support/teamRatings';

const MATRIX_SUBJECT = /risk matrix: Q3 Project, round 1/i;

let team: Team;
let page: Page;

test.beforeEach(async ({ openApp }) => {
  team = await createTeam();
  await submitForTeam(team);
  page = await openApp(team.participant);
  await openResults(page);
});

test('acceptance check 9: the email holds the matrix image and the ranked list', async () => {
  await tapButton(page, 'Email me this matrix');

  await expect(page.getByText(`Matrix sent to ${team.participant.email}`)).toBeVisible();
  const email = await waitForEmail(team.participant.email, MATRIX_SUBJECT);
  expect(email.attachments).toMatchObject([{ contentType: 'image/png' }]);
  expect(email.text).toMatch(/Key person leaves.*Budget overrun.*Supplier fails/s);
});

test('acceptance check 9: a sixth email in one round is refused', async () => {
  async function listMatrixEmails() {
    const emails = await listEmails(team.participant.email);
    return emails.filter(({ subject }) => MATRIX_SUBJECT.test(subject));
  }
  for (let emailCount = 1; emailCount <= 5; emailCount += 1) {
    await tapButton(page, 'Email me this matrix');
    await expect.poll(listMatrixEmails).toHaveLength(emailCount);
  }

  await tapButton(page, 'Email me this matrix');

  await expect(page.getByRole('status')).toContainText('5 times');
  expect(await listMatrixEmails()).toHaveLength(5);
});

test('a failed email says so, and can be sent again', async () => {
  const restoreEmail = await failRoute(page, 'POST /rounds/{round_id}/email', {
    status: 502,
    errorCode: 'email_not_sent',
    detail: 'Email not sent, try again',
  });
  await tapButton(page, 'Email me this matrix');
  await expect(page.getByText('Email not sent, try again')).toBeVisible();

  restoreEmail();
  await tapButton(page, 'Email me this matrix');

  await expect(page.getByText('Matrix sent to')).toBeVisible();
});

for (const { option, fileName, contentPattern } of [
  { option: /^Image/, fileName: 'matrix.png', contentPattern: /^.PNG/ },
  { option: /^PDF report/, fileName: 'report.pdf', contentPattern: /^%PDF/ },
  { option: /^Excel/, fileName: 'register.xlsx', contentPattern: /^PK/ },
  { option: /^CSV/, fileName: 'register.csv', contentPattern: /^1,Key person leaves,/m },
]) {
  test(`${fileName} reaches the share sheet`, async () => {
    // The preview's stand-in for the share sheet downloads the file.
    const downloadEvent = page.waitForEvent('download');
    await tapButton(page, 'Share');
    await tapButton(page, option);

    const download = await downloadEvent;
    expect(download.suggestedFilename()).toBe(`Q3-Project-round-1-${fileName}`);
    expect(await readFile(await download.path(), 'utf8')).toMatch(contentPattern);
  });
}
