const INITIAL_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Returns 50–100% of `delayMs`, so that phones in one room do not all call at the same instant. */
export function applyJitter(delayMs: number): number {
  return delayMs * (0.5 + Math.random() / 2);
}

/** Returns the exponential backoff after `failureCount` consecutive failures, counted from 1. */
export function getRetryDelayMs(failureCount: number): number {
  return applyJitter(
    Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS),
  );
}

/**
 * Wraps `task` so that its runs never overlap, and calls made while it runs share one further run.
 * A call resolves once a run that started after it has finished.
 */
export function createSerialTask(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunWaiting = false;

  function startRun(): Promise<void> {
    isRunWaiting = false;
    return task();
  }

  return () => {
    if (!isRunWaiting) {
      isRunWaiting = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
