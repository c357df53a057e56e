import { isWorkletFunction } from 'react-native-worklets';

import { getCommittedDirection, getDirectionSign, getSwipeProgress } from './swipe';

const DECK_WIDTH = 390;

test.each([
  ['a third of the width to the right commits', 130, 0, 'right'],
  ['a third of the width to the left commits', -130, 0, 'left'],
  ['a slow drag of less than a third springs back', 129, 200, undefined],
  ['a short flick commits', -40, -900, 'left'],
  ['a fast slip of a few points springs back', 12, 900, undefined],
  ['a long drag that is flicked back springs back', 200, -900, undefined],
])('%s', (_name, translationX, velocityX, expectedDirection) => {
  expect(getCommittedDirection(translationX, velocityX, DECK_WIDTH)).toBe(expectedDirection);
});

// Jest and the browser have one thread, so only a phone would crash on a missing directive.
test.each([getCommittedDirection, getDirectionSign, getSwipeProgress])(
  '%p can be called on the UI thread',
  (swipeFunction) => {
    expect(isWorkletFunction(swipeFunction)).toBe(true);
  },
);
