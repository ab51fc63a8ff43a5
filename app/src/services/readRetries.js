const RETRIES = { failed: 2, toldToWait: 5 };

const waitAskedBy = (error) => error.body?.error?.retryAfter;

export function isWorthRetrying(failures, error) {
  if (waitAskedBy(error)) return failures < RETRIES.toldToWait;
  return failures < RETRIES.failed && (error.status === 0 || error.status >= 500);
}

/** Phones that were all told to wait must not all come back together. */
export function retryDelay(failures, error) {
  const asked = waitAskedBy(error);
  return 1000 * (asked ? asked * (1 + Math.random()) : 2 ** failures);
}
