import { act, fireEventAsync, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { randomUUID } from 'node:crypto';
import { ScoreSyncContext } from '../../../src/context/ScoreSync.context';
import ConsoleScreen from '../../../src/screens/Scoring/ConsoleScreen';
import { ApiError } from '../../../src/services/http';
import { startScoreSync } from '../../../src/services/scoring/scoreSync';
import { createDisk } from '../../simulation/support/disk';
import { createVirtualTime } from '../../simulation/support/virtualTime';
import { renderScreen } from '../../support/renderScreen';
import { GAME_TO_THREE } from '../../support/scoresheet';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-haptics');
jest.mock('../../../src/hooks/useTournamentChanges');

const USER = { id: 'keeper' };
const WOMEN = ['Ana', 'Bea', 'Cleo', 'Dana', 'Eva'];
const MEN = ['Hugo', 'Ivan', 'Jon', 'Kai'];
const USUAL_LINE = [...WOMEN.slice(0, 4), ...MEN.slice(0, 3)];

const withRoster = (team) => ({
  ...team,
  roster: [...WOMEN, ...MEN].map((given, index) => ({
    playerId: `${team.id}-${given}`,
    name: `${given} ${team.name}`,
    number: index + 1,
    gender: WOMEN.includes(given) ? 'woman' : 'man',
  })),
});

const GAME = {
  ...GAME_TO_THREE,
  divisionType: 'mixed',
  status: 'scheduled',
  total: 0,
  scorekeeperIds: [USER.id],
  teamA: withRoster(GAME_TO_THREE.teamA),
  teamB: withRoster(GAME_TO_THREE.teamB),
};

const PULL = { type: 'pullStart', teamId: 'b', ratio: 'W4' };
const lineOf = (teamId) => ({
  type: 'line',
  teamId,
  playerIds: USUAL_LINE.map((given) => `${teamId}-${given}`),
});
const POINT_IN_PLAY = [PULL, lineOf('a'), lineOf('b')];
const GOAL = { type: 'goal', teamId: 'a' };

/** The console on the app's real queue, with the game stored ahead and no signal since. */
async function openConsole(events = []) {
  const noSignal = () => Promise.reject(new ApiError());
  const disk = createDisk();
  const sync = await startScoreSync({
    userId: USER.id,
    storage: disk.connect(),
    dropOtherCaches: async () => {},
    transport: { getGame: noSignal, getEvents: noSignal, getAssignedGames: noSignal, postEvents: noSignal },
    live: { subscribe: () => () => {} },
    newId: randomUUID,
    ...createVirtualTime(),
  });
  sync.storeAhead([GAME]);
  const sheet = sync.sheet(GAME.id);
  for (const event of events) await sheet.record([event]);

  const wrapper = ({ children }) => <ScoreSyncContext value={sync}>{children}</ScoreSyncContext>;
  await renderScreen(<ConsoleScreen />, { user: USER, params: { gameId: GAME.id }, wrapper });
  return { disk, sheet, recorded: () => sheet.snapshot().log.slice(events.length) };
}

let clock = 0;
const tapAfter = (gapMs, name) =>
  fireEventAsync.press(screen.getByLabelText(name), {
    nativeEvent: { pageX: 100, pageY: 400 },
    timeStamp: (clock += gapMs),
  });

async function tap(...names) {
  for (const name of names) await tapAfter(1000, name);
}

const score = () => ['score-a', 'score-b'].map((id) => screen.getByTestId(id).props.children).join('–');
const expectDiscWith = (team) => expect(screen.getByLabelText(`Possession: ${team}`)).toBeOnTheScreen();
const condors = (names) => names.map((given) => `${given} Condors`);

test('a mixed game starts once the pull and the ratio are chosen, with the screen kept awake', async () => {
  const { recorded } = await openConsole();
  await tap('Otters');
  expect(screen.getByLabelText('Start game')).toBeDisabled();
  await tap(/^W4/, 'Start game');
  expect(recorded()).toMatchObject([{ ...PULL, pointCap: 3, halfAt: 2 }]);
  expectDiscWith('Condors');
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
});

test('a line of five women is refused, and one the wrong way round is only warned of', async () => {
  const { recorded } = await openConsole([PULL]);
  await tap(...condors(WOMEN));
  expect(screen.getByText('A mixed line has at most 4 women.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Confirm line/)).toBeDisabled();

  await tap(...condors(['Dana', 'Eva', ...MEN]));
  expect(screen.getByText(/^This point needs/)).toBeOnTheScreen();
  await tap('Confirm line');
  expect(recorded()[0].playerIds).toHaveLength(7);
});

test('a goal with its assist takes two taps, is felt, and waits as pending with no signal', async () => {
  const { recorded } = await openConsole(POINT_IN_PLAY);
  Haptics.notificationAsync.mockClear();
  await tap('Goal: Ana Condors', 'Assist: Hugo Condors');
  expect(recorded()).toMatchObject([{ ...GOAL, scorerId: 'a-Ana', assistId: 'a-Hugo' }]);
  expect(score()).toBe('1–0');
  expectDiscWith('Otters');
  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
  expect(screen.getByText('4 events pending sync')).toBeOnTheScreen();
});

test('a block, a turnover and an undo take one tap each', async () => {
  await openConsole(POINT_IN_PLAY);
  await tap('Block: Bea Otters');
  expectDiscWith('Otters');
  await tap('Turnover');
  expectDiscWith('Condors');
  await tap(/^Undo/);
  expectDiscWith('Otters');
});

test('a double tap records once', async () => {
  const { recorded } = await openConsole(POINT_IN_PLAY);
  await tap('Turnover');
  await tapAfter(120, 'Turnover');
  expect(recorded()).toHaveLength(1);
});

test('the same line as before is put up for changes when the ratio has turned', async () => {
  const { recorded } = await openConsole([...POINT_IN_PLAY, GOAL]);
  await tap('Same line as before');
  expect(recorded()).toEqual([]);
  await tap('Dana Condors', 'Kai Condors', 'Confirm line');
  expect(recorded()[0].playerIds).toContain('a-Kai');
});

test('a substitution gets the line’s check, and a Callahan is a block and a goal', async () => {
  const { recorded } = await openConsole(POINT_IN_PLAY);
  await tap('More', 'Substitution: Condors', 'Hugo Condors', 'Eva Condors');
  expect(screen.getByText('A mixed line has at most 4 women.')).toBeOnTheScreen();
  await tap('Kai Condors', 'More', 'Callahan: Otters', 'Jon Otters');
  expect(recorded()).toMatchObject([
    { type: 'sub', playerIds: ['a-Hugo', 'a-Kai'] },
    { type: 'block', playerIds: ['b-Jon'] },
    { type: 'goal', teamId: 'b', scorerId: 'b-Jon' },
  ]);
});

test('half time gives the disc to the team that pulled first', async () => {
  await openConsole([{ ...PULL, teamId: 'a' }, GOAL, GOAL]);
  expectDiscWith('Otters');
  await tap('Start second half');
  expectDiscWith('Condors');
});

test('the winning goal asks for confirmation, and can be undone until then', async () => {
  const { sheet } = await openConsole([PULL, GOAL, GOAL, { type: 'half' }]);
  await act(() => sheet.record([GOAL]));
  await tap(/^Undo/);
  expect(score()).toBe('2–0');

  await act(() => sheet.record([GOAL]));
  await tap('Confirm final score');
  expect(screen.getByText(/The result is waiting on this phone/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Undo/)).toBeNull();
});

test('an event that the phone could not save is shown as such', async () => {
  const { disk } = await openConsole(POINT_IN_PLAY);
  disk.capacity = disk.size();
  await tap('Turnover');
  expect(await screen.findByText('1 not saved on this phone')).toBeOnTheScreen();
});

test('a slow frame does not let the second half of a double tap through', async () => {
  const { recorded } = await openConsole(POINT_IN_PLAY);
  for (const timestamp of [clock + 1000, clock + 1200]) {
    await fireEventAsync.press(screen.getByLabelText('Turnover'), {
      nativeEvent: { timestamp },
      timeStamp: (clock += 1000),
    });
  }
  expect(recorded()).toHaveLength(1);
});

test('Undo takes back a whole Callahan, and the key beside it puts it back', async () => {
  const { sheet } = await openConsole(POINT_IN_PLAY);
  await tap('More', 'Callahan: Otters', 'Jon Otters', /^Undo/);
  expect(sheet.snapshot().state.standing).toHaveLength(POINT_IN_PLAY.length);
  await tap(/^Put back/);
  expect(sheet.snapshot().state.points).toMatchObject([{ callahan: true }]);
});

test('a goal from “Not sure” after the scorer’s own block is no Callahan', async () => {
  const { sheet } = await openConsole(POINT_IN_PLAY);
  await tap('Block: Bea Otters', 'Goal: Bea Otters', 'Assist: Unknown player');
  expect(sheet.snapshot().state.points).toMatchObject([{ scorerId: 'b-Bea', callahan: false }]);
});

test('a change of line asks whose the block was, and one Undo takes back both', async () => {
  const { sheet } = await openConsole(POINT_IN_PLAY);
  const shown = () => [
    sheet.snapshot().state.lines.b.includes('b-Bea'),
    sheet.snapshot().state.pointEvents.at(-1).playerIds,
  ];
  await tap('Block: Bea Otters', 'More', 'Change line: Otters', 'Bea Otters', 'Eva Otters', 'Confirm line');
  expect(screen.getByText('Bea Otters was not on. Whose block was it?')).toBeOnTheScreen();
  await tap('Eva Otters');
  expect(shown()).toEqual([false, ['b-Eva']]);
  await tap(/^Undo/);
  expect(shown()).toEqual([true, ['b-Bea']]);
});

test('half time stays on offer after “Not now”', async () => {
  const { sheet } = await openConsole([PULL, GOAL, GOAL]);
  await tap('Not now', 'Turnover', 'Half time is due', 'Start second half');
  expect(sheet.snapshot().state.halfAfterPoint).toBe(2);
});

test('a missed goal that wins the game waits for confirmation, and playing on releases it', async () => {
  const { sheet } = await openConsole([PULL, GOAL, GOAL, { type: 'half' }]);
  await tap('Point by point', /^Point 1/, 'Missed goal: Condors', 'Ana Condors', 'No assist', 'Done');
  expect(sheet.snapshot().heldUntil).not.toBeNull();
  await tap('Play to 4');
  expect(sheet.snapshot()).toMatchObject({ heldUntil: null, state: { status: 'live', scoreA: 3 } });
});
