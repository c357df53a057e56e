interface ThrottleOptions {
  getIntervalMs: () => number;
  /** Aborting it handles the pending value at once, so that it is neither lost nor late. */
  signal: AbortSignal;
}

/** Handles a value at once, and of the values that follow within the interval, only the last. */
export function createThrottledHandler<Value extends object>(
  handleValue: (value: Value) => void,
  { getIntervalMs, signal }: ThrottleOptions,
): (value: Value) => void {
  let pendingValue: Value | undefined;
  let isIntervalRunning = false;

  function flushPendingValue(): void {
    const value = pendingValue;
    pendingValue = undefined;
    isIntervalRunning = false;
    if (!value) return;

    isIntervalRunning = true;
    setTimeout(flushPendingValue, getIntervalMs());
    handleValue(value);
  }

  signal.addEventListener('abort', flushPendingValue);
  return (value) => {
    pendingValue = value;
    if (!isIntervalRunning) flushPendingValue();
  };
}
