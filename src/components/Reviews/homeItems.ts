import { formatTypeAndCadence } from './reviewLabels';
import type { Invitation, ReviewStatus, ReviewSummary } from '../../api/types';
import { matchesSearch } from '../../utils/text';

export type HomeItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'invitation'; key: string; invitation: Invitation }
  | { type: ReviewStatus; key: string; review: ReviewSummary };

function prependHeading(title: string, items: HomeItem[]): HomeItem[] {
  return items.length > 0 ? [{ type: 'heading', key: title, title }, ...items] : [];
}

/** Returns the invitations, active reviews and archived reviews that match `searchText`. */
export function buildHomeItems(
  reviews: readonly ReviewSummary[],
  invitations: readonly Invitation[],
  searchText: string,
): HomeItem[] {
  const invitationItems = invitations
    .filter(({ reviewTitle }) => matchesSearch(reviewTitle, searchText))
    .map((invitation): HomeItem => ({ type: 'invitation', key: invitation.id, invitation }));
  const reviewItems = reviews
    .filter((review) =>
      matchesSearch(`${review.title} ${formatTypeAndCadence(review)}`, searchText),
    )
    .map((review): HomeItem => ({ type: review.status, key: review.id, review }));
  const activeItems = reviewItems.filter(({ type }) => type === 'active');
  const archivedItems = reviewItems.filter(({ type }) => type === 'archived');

  return [
    ...prependHeading('Invitations', invitationItems),
    ...(invitationItems.length > 0 ? prependHeading('Your reviews', activeItems) : activeItems),
    ...prependHeading('Archived', archivedItems),
  ];
}
