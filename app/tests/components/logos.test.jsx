import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { teamInput } from '@ultimate-tracker/rules/records';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { Button } from '../../src/components/Button';
import { FormPage, LogoField, TextField, useSchemaForm } from '../../src/components/form';
import { TeamLogo } from '../../src/components/TeamLogo';
import { ApiError } from '../../src/services/http';
import { uploadLogo } from '../../src/services/media.api';
import { renderScreen } from '../support/renderScreen';

jest.mock('../../src/services/media.api');
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: async () => ({
    assets: [{ uri: 'file:///IMG_1.heic', mimeType: 'image/heic', width: 3024, height: 4032 }],
  }),
}));
jest.mock('expo-image-manipulator', () => {
  const saveAsync = async ({ format }) => ({ uri: `file:///converted.${format}` });
  const editing = { resize: jest.fn(), renderAsync: async () => ({ saveAsync }) };
  return { SaveFormat: { PNG: 'png' }, ImageManipulator: { manipulate: () => editing } };
});

const BLANK = { name: '', country: 'CO', logoUrl: null };
const LOGO = `/media/${'a'.repeat(64)}.webp`;
const schema = teamInput.pick({ name: true, country: true, logoUrl: true });

function AddTeams({ save }) {
  const form = useSchemaForm({ schema, defaultValues: BLANK, save, onSaved: () => form.reset(BLANK) });
  return (
    <FormPage title="Teams" form={form}>
      <TextField form={form} name="name" label="Name" />
      <LogoField form={form} name="logoUrl" label="Logo" />
      <Button onPress={() => form.reset(BLANK)}>Start again</Button>
    </FormPage>
  );
}

// Not waiting for what a press starts, since an upload is left in flight.
const press = (name) => act(async () => void fireEvent.press(screen.getByRole('button', { name })));
const typeName = (text) => fireEventAsync.changeText(screen.getByLabelText('Name'), text);

async function startUpload() {
  const save = jest.fn(async () => ({}));
  const upload = {};
  uploadLogo.mockReturnValueOnce(
    new Promise((resolve, reject) => Object.assign(upload, { resolve, reject })),
  );
  await renderScreen(<AddTeams save={save} />);
  await typeName('Condors');
  await press('Choose image');
  const saved = () => save.mock.calls.map(([{ name, logoUrl }]) => [name, logoUrl]);
  return { upload, saved };
}

test('a HEIC photo is sent as a small PNG', async () => {
  await startUpload();
  expect(ImageManipulator.manipulate().resize).toHaveBeenCalledWith({ height: 512 });
  expect(uploadLogo).toHaveBeenCalledWith({
    uri: 'file:///converted.png',
    name: 'logo.png',
    type: 'image/png',
  });
});

test("a logo that is still uploading at Save is that team's, and not the next one's", async () => {
  const { upload, saved } = await startUpload();
  await press('Save');
  await act(async () => upload.resolve(LOGO));
  await typeName('Otters');
  await press('Save');
  expect(saved()).toEqual([
    ['Condors', LOGO],
    ['Otters', null],
  ]);
});

test('an upload that fails under a waiting Save keeps the form open and says why', async () => {
  const { upload, saved } = await startUpload();
  await press('Save');
  await act(async () => upload.reject(new ApiError()));
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Condors')).toBeOnTheScreen();
  expect(saved()).toEqual([]);
});

test('a logo that arrives after the form was cleared goes to nobody', async () => {
  const { upload, saved } = await startUpload();
  await press('Start again');
  await act(async () => upload.resolve(LOGO));
  await typeName('Otters');
  await press('Save');
  expect(saved()).toEqual([['Otters', null]]);
});

test('a logo that failed with no signal is tried again when the signal returns', async () => {
  await renderScreen(<TeamLogo team={{ name: 'Condors', logoUrl: LOGO }} />);
  const logo = () => screen.queryByTestId('team-logo', { includeHiddenElements: true });
  await act(async () => onlineManager.setOnline(false));
  await act(async () => screen.UNSAFE_getByType(Image).props.onError());
  expect(logo()).toBeNull();
  await act(async () => onlineManager.setOnline(true));
  expect(logo()).not.toBeNull();
});
