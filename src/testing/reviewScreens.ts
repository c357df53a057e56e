import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { advanceTime } from './device';
import { createCurrentMember, createMember, createReview } from './factories';
import { pressButton, pressControl } from './interactions';
import { MockApi } from './mockApi';
import { mockReview, type MockReviewOptions } from './mockReview';
import { renderApp } from './renderApp';
import type { Member, Review } from '../api/types';

export function createInvitedMember(overrides: Partial<Member> = {}) {
  return createMember({
    id: 'member-3',
    displayName: null,
    email: 'mei@example.com',
    status: 'invited',
    invitedAt: new Date().toISOString(),
    inviteEmailStatus: 'sent',
    ...overrides,
  });
}

/** Priya Nair's review, as the user sees it. */
export function createParticipantReview(overrides: Partial<Review> = {}) {
  const members = [
    createMember({ role: 'owner', email: null }),
    createCurrentMember({ role: 'participant' }),
  ];
  return createReview({ role: 'participant', members, ...overrides });
}

interface ScreenOptions extends MockReviewOptions {
  /** Changes the mock API before the app starts. */
  configureApi?: (api: MockApi) => void;
}

export async function renderReviewScreen(
  initialRoute: 'Home' | 'ReviewDetail' | 'Invite' | 'EditReview' | 'ReviewRisks',
  options: ScreenOptions = {},
) {
  const api = new MockApi();
  const server = mockReview(api, options);
  options.configureApi?.(api);
  const { services } = await renderApp({ api, initialRoute, params: { reviewId: 'review-1' } });
  return { api, server, services };
}

export async function chooseMenuItem(menuLabel: string, itemLabel: string) {
  await pressButton(menuLabel);
  await pressControl('menuitem', itemLabel);
}

export async function listMenuItems(menuLabel: string) {
  await pressButton(menuLabel);
  return screen.getAllByRole('menuitem').map(({ props }) => props.accessibilityLabel);
}

/** Pulls the list of the topmost screen. */
export async function pullToRefresh() {
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await act(async () => refreshControl?.props.onRefresh());
  await advanceTime();
}
