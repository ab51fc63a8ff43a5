import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { tournamentInput } from '@ultimate-tracker/rules/records';
import { Keyboard, Platform } from 'react-native';
import { i18next } from '../../src/config/i18n';
import { CountryField, DateField, FormPage, TextField, useSchemaForm } from '../../src/components/form';
import { ApiError } from '../../src/services/http';
import { renderScreen } from '../support/renderScreen';

const FILLED = { name: 'Nationals', country: 'CO', startDate: '2027-06-05', endDate: '2027-06-06' };

function TournamentForm({ values, ...options }) {
  const form = useSchemaForm({
    schema: tournamentInput,
    defaultValues: { ...FILLED, ...values },
    ...options,
  });
  return (
    <FormPage title="Tournament" form={form} submitLabel="Send">
      <TextField form={form} name="name" label="Name" />
      <CountryField form={form} name="country" label="Country" />
      <DateField form={form} name="endDate" label="End" />
    </FormPage>
  );
}

const press = (name) => fireEventAsync.press(screen.getByRole('button', { name }));
const typeName = (text) => fireEventAsync.changeText(screen.getByLabelText('Name'), text);

async function pickDate(date) {
  if (Platform.OS === 'android') {
    await typeName('Drawn again while the dialog is open');
    await typeName(FILLED.name);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    return act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onChange({ type: 'set' }, date));
  }
  await fireEventAsync(screen.UNSAFE_getByType('DateTimePicker'), 'change', { type: 'set' }, date);
  return press('Done');
}

afterEach(() => act(() => i18next.changeLanguage('en')));

test('saves what the schema made of the fields, once for a double tap', async () => {
  const save = jest.fn(async () => ({ id: 'new' }));
  const onSaved = jest.fn();
  await renderScreen(<TournamentForm save={save} onSaved={onSaved} />);
  await typeName('  Open Bogotá ');
  const { onPress } = screen.UNSAFE_getByProps({ children: 'Send', mode: 'contained' }).props;
  await act(() => Promise.all([onPress(), onPress()]));
  expect(save.mock.calls).toEqual([[{ ...FILLED, name: 'Open Bogotá' }]]);
  expect(onSaved).toHaveBeenCalledWith({ id: 'new' }, save.mock.calls[0][0]);
});

test("explains a bad field in the user's language and sends nothing", async () => {
  const save = jest.fn();
  await i18next.changeLanguage('es');
  await renderScreen(<TournamentForm save={save} values={{ name: ' ' }} />);
  await press('Send');
  expect(screen.getByText('Este dato es obligatorio.')).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();
});

test('shows a problem with a value that has no field of its own', async () => {
  await renderScreen(<TournamentForm save={jest.fn()} values={{ timeZone: 'Mars/Olympus' }} />);
  await press('Send');
  expect(screen.getByText(/not valid|time zone/)).toBeOnTheScreen();
});

test('keeps what was typed when the save fails, and can try again', async () => {
  const save = jest.fn().mockRejectedValueOnce(new ApiError()).mockResolvedValue({});
  await renderScreen(<TournamentForm save={save} />);
  await typeName('Regionals');
  await press('Send');
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Regionals')).toBeOnTheScreen();
  await press('Send');
  expect(save).toHaveBeenCalledTimes(2);
  expect(screen.queryByText(/could not be reached/)).toBeNull();
});

test("takes a date from the phone's picker and a country from the sheet", async () => {
  const save = jest.fn(async () => ({}));
  await renderScreen(<TournamentForm save={save} />);
  await press(/^End/);
  await pickDate(new Date(2027, 5, 9, 23));
  await press(/^Country/);
  await fireEventAsync.changeText(screen.getByPlaceholderText('Type to narrow the list'), 'aland');
  await fireEventAsync.press(screen.getByText('Åland Islands'));
  await press('Send');
  expect(save).toHaveBeenCalledWith({ ...FILLED, endDate: '2027-06-09', country: 'AX' });
});

test('puts the keyboard away before a sheet opens', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await renderScreen(<TournamentForm save={jest.fn()} />);
  dismiss.mockClear();
  await press(/^Country/);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('asks before a changed form is left', async () => {
  const { navigation } = await renderScreen(<TournamentForm save={jest.fn()} />);
  const leave = () => act(async () => navigation.reset({ routes: [{ name: 'Tabs' }] }));
  await typeName('Regionals');
  await leave();
  await press('Keep editing');
  expect(navigation.getCurrentRoute().name).toBe('UnderTest');
  await leave();
  await press('Discard');
  expect(navigation.getCurrentRoute().name).toBe('Tabs');
});
