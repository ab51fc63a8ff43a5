import { fireEventAsync, screen } from '@testing-library/react-native';
import { RefusedEvents } from '../../../src/screens/Manage/corrections/RefusedEvents';
import { SetEvents } from '../../../src/screens/Manage/corrections/verdictCorrections';
import { ApiError } from '../../../src/services/http';
import { manageApi } from '../../../src/services/manage.api';
import { renderScreen } from '../../support/renderScreen';
import { goalsBy, sheetAfter } from '../../support/scoresheet';

jest.mock('@react-native-community/datetimepicker', () => ({ __esModule: true, default: 'DateTimePicker' }));
jest.mock('../../../src/services/manage.api');
jest.mock('../../../src/helpers/randomId.helper', () => ({ randomId: require('node:crypto').randomUUID }));

const press = (role, name) => fireEventAsync.press(screen.getByRole(role, { name }));

async function saveWith(reason) {
  await fireEventAsync.changeText(screen.getByLabelText('Reason'), reason);
  await press('button', 'Save correction');
}

beforeEach(() => jest.clearAllMocks());

test('saving a goal again after a lost reply sends the same event, so it counts once', async () => {
  const onClose = jest.fn();
  manageApi.correct.mockRejectedValueOnce(new ApiError()).mockResolvedValueOnce({});
  await renderScreen(
    <SetEvents sheet={sheetAfter(goalsBy('a'))} events={goalsBy('b')} title="Mend" onClose={onClose} />,
  );
  await saveWith('Missed');
  await screen.findByText(/could not be reached/);
  expect(onClose).not.toHaveBeenCalled();

  await press('button', 'Save correction');
  const [[, first], [, second]] = manageApi.correct.mock.calls;
  expect(first).toMatchObject({
    reason: 'Missed',
    events: [{ type: 'goal', teamId: 'b', id: expect.any(String) }],
  });
  expect(second).toEqual(first);
  expect(onClose).toHaveBeenCalled();
});

async function openAdoption(sheet, fields) {
  const event = { ...sheet.log[0], id: 'late', seq: 40, code: 'game_final', ...fields };
  await renderScreen(<RefusedEvents sheet={sheet} events={[event]} />);
  await press('button', 'Adopt 1 event');
}

test('adopting a late undo of the winning goal keeps the game final', async () => {
  const sheet = sheetAfter(goalsBy('aaa'));
  await openAdoption(sheet, { type: 'undo', teamId: null, targetEventId: sheet.log.at(-1).id });
  await screen.findByText('Afterwards: Condors 2–0 Otters, final.');
  await saveWith('Called back');
  expect(manageApi.correct.mock.calls[0][1].events).toMatchObject([{ type: 'end' }]);
  expect(manageApi.adoptRefused).toHaveBeenCalledWith('game', {
    reason: 'Called back',
    eventIds: ['late'],
    teamIds: {},
  });
});

test('a goal for a team since replaced is adopted for the team that the organizer names', async () => {
  await openAdoption(sheetAfter(goalsBy('a')), { teamId: 'withdrawn' });
  await saveWith('Wrong team on the schedule');
  expect(manageApi.adoptRefused).not.toHaveBeenCalled();

  await press('radio', 'Otters');
  await screen.findByText('Afterwards: Condors 1–1 Otters, in play.');
  await press('button', 'Save correction');
  expect(manageApi.adoptRefused.mock.calls[0][1].teamIds).toEqual({ withdrawn: 'b' });
});
