/** Right is "relevant" and left is "not relevant". */
export type SwipeDirection = 'left' | 'right';

const COMMIT_WIDTH_RATIO = 1 / 3;
/** In points per second. */
const MIN_FLICK_VELOCITY = 600;
/** A tap that slips can be fast, so a flick must also cover this many points. */
const MIN_FLICK_DISTANCE = 24;

export function getDirectionSign(direction: SwipeDirection): number {
  'worklet';
  return direction === 'right' ? 1 : -1;
}

/** Returns 0 at rest, rising to 1 at the `distance` from which a release commits. */
export function getSwipeProgress(distance: number, deckWidth: number): number {
  'worklet';
  return Math.min(1, Math.max(0, distance / (deckWidth * COMMIT_WIDTH_RATIO)));
}

/** Returns the direction that a released drag commits to, or undefined if it springs back. */
export function getCommittedDirection(
  translationX: number,
  velocityX: number,
  deckWidth: number,
): SwipeDirection | undefined {
  'worklet';
  const direction = translationX > 0 ? 'right' : 'left';
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * getDirectionSign(direction);

  if (outwardVelocity <= -MIN_FLICK_VELOCITY) return undefined;
  const isFlick = outwardVelocity >= MIN_FLICK_VELOCITY && distance >= MIN_FLICK_DISTANCE;
  return isFlick || getSwipeProgress(distance, deckWidth) === 1 ? direction : undefined;
}
