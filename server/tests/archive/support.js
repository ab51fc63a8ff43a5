import { Readable } from 'node:stream';
import { gunzipSync, gzipSync } from 'node:zlib';
import { importArchive } from '../../archive/importArchive.js';
import { startTestServer } from '../support/testServer.js';

export const HEIR = 'heir@example.org';

export const download = (admin, organizationId) => admin.get(`/admin/organizations/${organizationId}/export`);
export const linesOf = (archive) => gunzipSync(archive).toString().trimEnd().split('\n').map(JSON.parse);
export const archiveOf = (lines) => gzipSync(lines.map((line) => `${JSON.stringify(line)}\n`).join(''));
export const recordsOf = (archive, kind) => linesOf(archive).flatMap((line) => line[kind] ?? []);

export const importInto = (server, archive, limits) =>
  importArchive(server.store, Readable.from([archive]), { adminEmail: HEIR, limits });

export async function emptyServer(t) {
  const server = await startTestServer();
  t.after(() => server.close());
  return server;
}
