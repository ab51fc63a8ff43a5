import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { setUpGame } from '../../server/tests/support/fixtures.js';
import { openStage } from './stage.js';

// The console takes a second tap on the same spot within 400 ms for a slip of the thumb.
const DELIBERATE_MS = 420;
const SAME_SPOT_PX = 28;

/** A scorekeeper's thumb on a page that shows the console. Keys go by the names that a screen reader gives. */
export function thumbOn(page) {
  let last = { at: 0 };
  const key = (name) => {
    const named = { name, exact: true };
    return page.getByRole('button', named).or(page.getByRole('checkbox', named)).last();
  };

  async function tap(name) {
    // The keys are drawn after the score, so wait until this one takes taps before measuring it.
    await key(name).click({ trial: true });
    const { x, y, width, height } = await key(name).boundingBox();
    const spot = { x: x + width / 2, y: y + height / 2 };
    const gap = Math.hypot(spot.x - last.x, spot.y - last.y);
    const inSameKey = last.x > x && last.x < x + width && last.y > y && last.y < y + height;
    if (gap < SAME_SPOT_PX || inSameKey) await pause(Math.max(0, last.at + DELIBERATE_MS - Date.now()));
    await key(name).click();
    last = { ...spot, at: Date.now() };
    // Until the keys have followed, the banner still shows the state before the tap.
    await page.getByTestId('console-shield').waitFor({ state: 'detached' });
  }

  async function tapAll(...names) {
    for (const name of names) await tap(name);
  }

  return {
    key,
    tap: tapAll,
    startGame: (puller, ratio) => tapAll(puller, ...(ratio ? [new RegExp(`^${ratio}`)] : []), 'Start game'),
    setLine: (names) => tapAll(...names, /^Confirm line/),
    scoreGoal: (scorer, thrower) => tapAll(`Goal: ${scorer}`, thrower ? `Assist: ${thrower}` : 'No assist'),
    undo: () => tap(/^Undo/),
  };
}

/** Waits for a score such as '3–1' on the console or the live view, whichever is in front. */
export async function seesScore(page, score) {
  const figures = score.split('–');
  for (const [index, testId] of ['score-a', 'score-b'].entries()) {
    const hasText = new RegExp(`^${figures[index]}$`);
    await page.getByTestId(testId).filter({ visible: true, hasText }).waitFor();
  }
}

export const seesPossession = (page, team) =>
  page.getByRole('img', { name: `Possession: ${team}` }).waitFor();

/** Takes the room of a status bar and a home bar, which Chromium does not have, off a small phone. */
export const withSafeAreas = ({ page }) => page.setViewportSize({ width: 360, height: 640 - 47 - 34 });

export async function assertNoScrolling(page) {
  const hidden = await page
    .getByTestId('console-step')
    .evaluate((step) => step.scrollHeight - step.clientHeight);
  assert.equal(hidden, 0, 'every key is in view without scrolling');
}

const GIVEN_NAMES = { women: ['Ana', 'Bea', 'Cleo', 'Dana', 'Eva'], men: ['Hugo', 'Ivan', 'Jon', 'Kai'] };

/** Names for a line of the test teams, whose players are all surnamed after their team. */
export const lineOf = (team, women, men) =>
  [...GIVEN_NAMES.women.slice(0, women), ...GIVEN_NAMES.men.slice(0, men)].map((name) => `${name} ${team}`);

/** A mixed game between the Condors and the Otters, open in the console on a small phone. */
export async function openConsole(t, fields) {
  const stage = await openStage(t);
  const keeper = await stage.server.signIn('keeper@example.org');
  const match = await setUpGame(keeper, fields);
  const gamePath = `/app/games/${match.game.id}`;

  async function openPhone(options) {
    const phone = await stage.device({ account: keeper, small: true, ...options });
    await phone.open(`${gamePath}/console`);
    return Object.assign(phone, thumbOn(phone.page));
  }

  async function openFan() {
    const fan = await stage.device();
    await fan.open(gamePath);
    return fan;
  }

  return { ...match, stage, keeper, openPhone, openFan, phone: await openPhone() };
}

/** The Otters pull, and both teams field four women and three men. */
export async function startFirstPoint(phone) {
  await phone.startGame('Otters', 'W4');
  await phone.setLine(lineOf('Condors', 4, 3));
  await phone.setLine(lineOf('Otters', 4, 3));
}
