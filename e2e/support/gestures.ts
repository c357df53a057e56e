import type { Locator } from '@playwright/test';
import { setTimeout as sleep } from 'node:timers/promises';

import { getCdpSession } from './phones';

const STEP_COUNT = 12;
const FRAME_DURATION_MS = 16;
// A release in motion starts a fling, and Chromium discards the tap that interrupts a fling.
const RELEASE_DELAY_MS = 100;

interface DragOptions {
  deltaX?: number;
  deltaY?: number;
  /** How long the finger rests before it moves, for a drag that starts with a long press. */
  pressDurationMs?: number;
  /** Runs at the end of the movement, with the finger still down. */
  beforeRelease?: () => Promise<void>;
}

/** Drags one finger from the centre of `target`, with touch events from the browser itself. */
export async function dragByTouch(
  target: Locator,
  { deltaX = 0, deltaY = 0, pressDurationMs = 0, beforeRelease }: DragOptions,
): Promise<void> {
  // A trial tap touches nothing. It waits until the target is still and not covered.
  await target.tap({ trial: true });
  const box = (await target.boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await getCdpSession(target.page());

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  await sleep(pressDurationMs);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    const progress = step / STEP_COUNT;
    const point = { x: start.x + deltaX * progress, y: start.y + deltaY * progress };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
    await sleep(FRAME_DURATION_MS);
  }
  await beforeRelease?.();
  await sleep(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
