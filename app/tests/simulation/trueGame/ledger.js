/** What the simulation knows and the product cannot: what each event meant, and where someone went wrong. */
export function createLedger() {
  const ledger = {
    steps: [],
    /** By event id: `{what, point?, phantom?}`. Only a goal has a `point`, counted from 0. */
    meanings: new Map(),
    /** Points that a mistake or a second phone touched. Any other must come out right with no mend. */
    disturbed: new Set(),
    reviews: { shown: 0, right: 0 },
    mends: 0,
    /** The true player behind each id that a scorekeeper added. */
    addedAs: new Map(),
    say: (step) => ledger.steps.push(step),
    note: (event, meaning) => ledger.meanings.set(event.id, meaning),
    pointOf: (event) => ledger.meanings.get(event?.id)?.point,
    disturb(point, why) {
      // What is recorded of one point can land in the next.
      ledger.disturbed.add(point).add(point + 1);
      if (why) ledger.say(why);
      return true;
    },
  };
  return ledger;
}

/** Goals that two phones both counted, or that stand in another order than they were played. */
export function mixUpsIn({ points }, ledger) {
  const goals = points.map(({ goal }) => goal);
  const isTwice = (goal, index) =>
    goals
      .slice(0, index)
      .some((other) => other.deviceId !== goal.deviceId && ledger.pointOf(other) === ledger.pointOf(goal));
  const played = goals.filter((goal) => !goal.beforeEventId);
  const isEarly = (goal, index) => ledger.pointOf(goal) < ledger.pointOf(played[index - 1]);
  return [
    ...goals.filter(isTwice).map((goal) => `point ${ledger.pointOf(goal) + 1} counts twice`),
    ...played.filter(isEarly).map((goal) => `point ${ledger.pointOf(goal) + 1} is out of order`),
  ];
}
