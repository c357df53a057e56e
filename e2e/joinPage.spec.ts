import { createEmailAddress, createTeam, expect, getApiUrl, test, waitForEmail } from './support';

test('the link in an invite email leads to a page that opens the app with the join code', async ({
  page,
}) => {
  const team = await createTeam({ memberCount: 1 });
  const inviteeEmail = createEmailAddress();
  await team.sendInvites([inviteeEmail]);
  const email = await waitForEmail(inviteeEmail, /Q3 Project/);

  await page.setContent(email.html);
  await page.getByRole('link').first().tap();

  await expect(page.getByRole('link', { name: 'Open in Riskdeck' })).toHaveAttribute(
    'href',
    `riskdeck://join/${team.joinCode}`,
  );
  await expect(page.getByText(team.joinCode)).toBeVisible();
});

test('a truncated join link says that it is incomplete', async ({ page }) => {
  await page.goto(`${getApiUrl()}/join/K7M`);

  await expect(page.getByRole('heading')).toHaveText('This link is incomplete');
});
