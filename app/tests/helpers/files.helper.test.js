import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { pickDocument, printFromServer, saveFromServer } from '../../src/helpers/files.helper';
import { getFile } from '../../src/services/http';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((folder, name) => ({ uri: `${folder}/${name}`, create: jest.fn(), write: jest.fn() })),
}));
jest.mock('../../src/services/http');

beforeEach(() => {
  jest.clearAllMocks();
  getFile.mockResolvedValue(Uint8Array.of(1, 2, 3).buffer);
});

test('a download is written to the cache under a safe name and offered to the share sheet', async () => {
  await saveFromServer('/report.csv', 'Open/Bogotá 2027.csv');
  expect(File.mock.results[0].value.write).toHaveBeenCalledWith(Uint8Array.of(1, 2, 3));
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Open-Bogotá-2027.csv');
});

test('a report is printed from its file, and a failed download prints nothing', async () => {
  await printFromServer('/report.pdf', 'report.pdf');
  getFile.mockRejectedValue(new Error('offline'));
  await expect(printFromServer('/report.pdf', 'report.pdf')).rejects.toThrow('offline');
  expect(printAsync.mock.calls).toEqual([[{ uri: 'file:///cache/report.pdf' }]]);
});

test('a picked document can be uploaded, and a cancelled pick gives null', async () => {
  getDocumentAsync.mockResolvedValueOnce({
    assets: [{ uri: 'file:///a', name: 'a.csv', size: 9, mimeType: 'text/csv' }],
  });
  expect(await pickDocument()).toEqual({ uri: 'file:///a', name: 'a.csv', size: 9, type: 'text/csv' });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickDocument()).toBeNull();
});

test('closing the print dialog is no failure, and the job has a readable name', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printFromServer('/report.pdf', 'Open Bogotá.pdf');
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/Open-Bogota.pdf' });
  printAsync.mockRejectedValueOnce(new Error('No printer'));
  await expect(printFromServer('/report.pdf', 'report.pdf')).rejects.toThrow('No printer');
});
