import { getJson, http, postForm } from './http';

const QUESTION_CODES = ['needs_columns', 'needs_answers'];
const importsOf = (organizationId) => `/admin/organizations/${organizationId}/imports`;

function send(organizationId, file, { answers, choices }, flags) {
  const encoded = Object.entries(choices).map(([name, value]) => [name, JSON.stringify(value)]);
  return postForm(importsOf(organizationId), { ...answers, ...Object.fromEntries(encoded), ...flags }, file);
}

/** The report of a trial run, or `{ questions, sheets }` when the file cannot be read without asking. */
export async function previewImport(organizationId, file, settings) {
  try {
    return await send(organizationId, file, settings, { dryRun: true, brief: true });
  } catch (error) {
    if (QUESTION_CODES.includes(error.code)) return error.body.error;
    throw error;
  }
}

export const beginImport = (organizationId, file, settings) =>
  send(organizationId, file, settings, { background: true, brief: true });

export const fetchImports = (organizationId, offset) => getJson(importsOf(organizationId), { offset });

export const fetchImport = (importId) => getJson(`/admin/imports/${importId}`);

export const beginUndo = async (importId) =>
  (await http.post(`/admin/imports/${importId}/undo`, {}, { params: { background: true } })).data;

export const fetchImportedTotals = (tournamentId, teamId, offset) =>
  getJson(`/admin/tournaments/${tournamentId}/imported-totals`, { teamId, offset });

export const saveImportedTotals = async (rosterEntryId, totals) =>
  (await http.put(`/admin/roster-entries/${rosterEntryId}/totals`, totals)).data;
