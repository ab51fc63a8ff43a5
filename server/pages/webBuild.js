import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';

/**
 * Gives a function that reads what the web build in `folder` hands over: `shell`, the app's empty page, and
 * `look`, its colours and sizes. It follows a build that is replaced while the server runs.
 */
export function followBuild(folder) {
  const text = (name) => readFile(join(folder, name), 'utf8');
  let held;
  return async function currentBuild() {
    const { mtimeMs: builtAt } = await stat(join(folder, 'index.html'));
    if (held?.builtAt !== builtAt) {
      held = { builtAt, shell: await text('index.html'), look: JSON.parse(await text('look.json')) };
    }
    return held;
  };
}
