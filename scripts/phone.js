// The server, open to the local network, beside Expo's dev server. The app finds the API on Expo's host.
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { EXPO_ENV, ROOT } from './run.js';

const PORT = process.env.PORT || '3000';
const appFolder = join(ROOT, 'app');
const expoCli = createRequire(join(appFolder, 'package.json')).resolve('expo/bin/cli');

const children = [
  spawn(process.execPath, ['server/cli/main.js'], {
    cwd: ROOT,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { HOST: '0.0.0.0', ...process.env, PORT },
  }),
  spawn(process.execPath, [expoCli, 'start', '--go', ...process.argv.slice(2)], {
    cwd: appFolder,
    stdio: 'inherit',
    // One bundle: Expo Go would otherwise fetch each screen when it is first opened, signal or none.
    env: { ...EXPO_ENV, ...process.env, EXPO_PUBLIC_API_PORT: PORT, EXPO_NO_METRO_LAZY: '1' },
  }),
];

const stopAll = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);
for (const child of children) {
  child.on('exit', (code) => {
    process.exitCode ||= code ?? 0;
    stopAll();
  });
}
