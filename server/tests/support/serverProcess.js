import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { apiClient, signInThrough } from './api.js';

const CLI = fileURLToPath(new URL('../../cli/main.js', import.meta.url));
const PATIENCE_MS = 60_000;

const environmentFor = ({ dataDir = '', databaseUrl = '' }, extra) => ({
  ...process.env,
  PORT: '0',
  HOST: '127.0.0.1',
  SMTP_URL: '',
  DATA_DIR: dataDir,
  DATABASE_URL: databaseUrl,
  ...extra,
});

/** Resolves with the first truthy result of `check`. */
export async function eventually(check, what = check.toString()) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const result = await check();
    if (result) return result;
    await sleep(10);
  }
  throw new Error(`Gave up waiting for ${what}`);
}

/** Runs `ultimate-tracker` with these arguments on a database and gives `{code, stdout, stderr}`. */
export const runCli = (database, args, env) =>
  new Promise((resolve) => {
    const options = { env: environmentFor(database, env), maxBuffer: Infinity };
    execFile(process.execPath, [CLI, ...args], options, (error, stdout, stderr) =>
      resolve({ code: error?.code ?? 0, stdout, stderr }),
    );
  });

/** The server as users run it, in a process of its own, on a database from `scratchDatabase`. */
export async function spawnServer(database, { env, cwd, command = [process.execPath, CLI] } = {}) {
  const child = spawn(command[0], command.slice(1), { cwd, env: environmentFor(database, env) });
  const exited = once(child, 'exit');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  const url = await eventually(() => {
    if (child.exitCode !== null) throw new Error(`The server stopped: ${output}`);
    return /is at (http:\S+)\n/.exec(output)?.[1];
  });

  function signIn(email) {
    const seen = output.length;
    const printedCode = () =>
      output
        .slice(seen)
        .split(`Sign-in code for ${email}: `)[1]
        ?.match(/^\d{6}/)?.[0];
    return signInThrough(url, email, () => eventually(printedCode));
  }

  /** Resident memory now and at its peak, in megabytes, where the system has /proc. */
  function memory() {
    if (process.platform !== 'linux') return {};
    const status = readFileSync(`/proc/${child.pid}/status`, 'utf8');
    const megabytes = (name) => Math.round(new RegExp(`${name}:\\s+(\\d+)`).exec(status)[1] / 1024);
    return { now: megabytes('VmRSS'), peak: megabytes('VmHWM') };
  }

  return {
    url,
    pid: child.pid,
    fan: apiClient(url),
    signIn,
    memory,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}
