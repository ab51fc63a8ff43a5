const FIRST_DELAY_MS = 2_000;
const LONGEST_DELAY_MS = 60_000;
const TRANSIENT_STATUSES = new Set([408, 429]);

/** The wait after `attempts` failures in a row: 2 s, doubling up to 60 s. */
export const backoffDelay = (attempts) => Math.min(FIRST_DELAY_MS * 2 ** (attempts - 1), LONGEST_DELAY_MS);

/** A no from our own server. A proxy's or a captive portal's error page is only a bad connection. */
export const isRefusal = ({ status, body }) =>
  status >= 400 && status < 500 && !TRANSIENT_STATUSES.has(status) && Boolean(body?.error?.code);

/** Runs `job`, one run at a time, again and again with backoff until it succeeds or is refused. */
export function createRetrier({ job, timers, onSettled }) {
  let attempts = 0;
  let failure = null;
  let timer = null;
  let running = false;
  let stopped = false;
  let followUp = null;

  async function run() {
    timers.clearTimeout(timer);
    running = true;
    followUp = null;
    try {
      await job();
      attempts = 0;
      failure = null;
    } catch (error) {
      attempts += 1;
      failure = error;
    }
    running = false;
    if (stopped) return;
    if (failure && !isRefusal(failure)) timer = timers.setTimeout(run, backoffDelay(attempts));
    onSettled?.();
    followUp?.();
  }

  /** Runs the job, unless it is waiting out a failure. */
  function request() {
    if (running) followUp ??= request;
    else if (!stopped && !failure) run();
  }

  /** Runs the job without waiting, because whatever made it fail may have passed. */
  function hurry() {
    if (running) followUp = hurry;
    else if (!stopped) run();
  }

  function stop() {
    stopped = true;
    timers.clearTimeout(timer);
  }

  return { request, hurry, stop, status: () => ({ attempts, failure }) };
}
