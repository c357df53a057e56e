import type { Review } from '../../api/types';

export function canManageReview({ role, status }: Review): boolean {
  return role === 'owner' && status === 'active';
}

/** Retiring affects only later rounds, and those need a cadence. */
export function canRetireRisks(review: Review): boolean {
  return canManageReview(review) && review.cadence !== 'none';
}
