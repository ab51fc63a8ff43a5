/** A clock and timers that move only when told to. */
export function createVirtualTime(start = Date.parse('2027-06-05T09:00:00Z')) {
  const waiting = new Set();
  let now = start;

  const dueBy = (moment) => [...waiting].filter(({ at }) => at <= moment).sort((a, b) => a.at - b.at)[0];

  return {
    now: () => now,
    timers: {
      setTimeout(action, delay) {
        const timer = { action, at: now + delay };
        waiting.add(timer);
        return timer;
      },
      clearTimeout: (timer) => waiting.delete(timer),
    },
    advance(milliseconds) {
      const end = now + milliseconds;
      for (let timer = dueBy(end); timer; timer = dueBy(end)) {
        waiting.delete(timer);
        now = timer.at;
        timer.action();
      }
      now = end;
    },
  };
}
