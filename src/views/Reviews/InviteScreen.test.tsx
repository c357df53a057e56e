import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { QRCode } from 'react-qr-code';

import { createReview } from '../../testing/factories';
import { pressAndroidBack, pressButton, testOnAndroid } from '../../testing/interactions';
import { renderReviewScreen } from '../../testing/renderApp';
import { createInvitedMember } from '../../testing/reviewFactories';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

test('a screen reader spells the join code', async () => {
  await renderReviewScreen('Invite');

  expect(screen.getByText('K7M2QX')).toHaveAccessibleName('Join code K 7 M 2 Q X');
});

test('Copy puts the join code on the clipboard', async () => {
  await renderReviewScreen('Invite');

  await pressButton('Copy');

  expect(setStringAsync).toHaveBeenCalledWith('K7M2QX');
  expect(screen.getByText('Join code copied.')).toBeOnTheScreen();
});

test('Share passes the link and the code to the share sheet', async () => {
  const { services } = await renderReviewScreen('Invite');

  await pressButton('Share');

  expect(services.shareText).toHaveBeenCalledWith(
    'Join “Q3 Project” on Riskdeck: https://riskdeck.test/join/K7M2QX\n\nOr open the app, tap “Join with code” and enter K7M2QX',
  );
});

test('the QR code holds the join link', async () => {
  await renderReviewScreen('Invite');

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('https://riskdeck.test/join/K7M2QX');
});

testOnAndroid('Back closes the enlarged QR code before the screen', async () => {
  await renderReviewScreen('Invite');
  await pressButton('Enlarge the QR code');
  expect(screen.getByText('Scan to join')).toBeOnTheScreen();

  await pressAndroidBack();

  expect(screen.queryByText('Scan to join')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Invite' })).toBeOnTheScreen();
});

test('a review with 200 members and invitations says that it is full', async () => {
  const members = Array.from({ length: 200 }, (_, index) =>
    createInvitedMember({ id: `member-${index}`, email: null }),
  );

  await renderReviewScreen('Invite', { review: createReview({ members }) });

  expect(screen.getByText('This review is full')).toBeOnTheScreen();
});

test('an archived review offers no way to join', async () => {
  const review = createReview({ status: 'archived', joinCode: null, joinUrl: null });

  await renderReviewScreen('Invite', { review });

  expect(screen.getByText('Nobody else can join it.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Invite by email')).toBeNull();
});
