import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeLook } from '../../../scripts/web/look.js';
import { startTestServer } from '../support/testServer.js';

const SHELL = new URL('../../../app/public/index.html', import.meta.url);

/** A test server with what a web build hands over, and no bundle. `open(path)` gives `{status, headers, text}`. */
export async function startPageServer(test) {
  const webBuild = await mkdtemp(join(tmpdir(), 'web-build-'));
  await copyFile(SHELL, join(webBuild, 'index.html'));
  await writeLook(webBuild, '');
  const server = await startTestServer({ webBuild });
  test.after(async () => {
    await server.close();
    await rm(webBuild, { recursive: true });
  });

  async function open(path, headers) {
    const reply = await fetch(new URL(path, server.url), { headers });
    const bytes = Buffer.from(await reply.arrayBuffer());
    return { status: reply.status, headers: reply.headers, bytes, text: bytes.toString() };
  }
  return { ...server, open };
}

const plain = (markup) => markup.replaceAll('&quot;', '"').replaceAll('&lt;', '<').replaceAll('&amp;', '&');
const allOf = (pattern, text) => [...text.matchAll(pattern)].map(([, found]) => plain(found));

export const metaOf = ({ text }, name) =>
  allOf(RegExp(`<meta property="${name}" content="(.*?)"`, 'g'), text)[0];
export const linksOf = ({ text }) => allOf(/<a [^>]*?href="(.*?)"/g, text);
export const locationsOf = ({ text }) => allOf(/<loc>(.*?)<\/loc>/g, text);
export const carriedBy = ({ text }) => JSON.parse(/id="carried-replies">(.*?)<\/script>/s.exec(text)[1]);

/** What a reader sees, with one space between its pieces. */
export const wordsOf = ({ text }) =>
  plain(/<main>(.*)<\/main>/s.exec(text)[1].replaceAll(/(\s*<[^>]*>\s*)+/g, ' '));
