import {type ChildProcess, spawn} from 'node:child_process';
import {createRequire} from 'node:module';
import {join} from 'node:path';

import {type Places, urlOf} from './places';

const APP_FOLDER = join(import.meta.dirname, '../app');

export const expoCommand = ({app, api}: Places): {args: string[]; env: Record<string, string>} => ({
  args: ['start', '--web', app.host === 'localhost' ? '--localhost' : '--lan', '--port', String(app.port)],
  env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: urlOf(api), REACT_NATIVE_PACKAGER_HOSTNAME: app.host},
});

/** Expo draws its QR code only when it has the terminal. Otherwise its output is piped, which keeps its menu from burying ours. */
export const startExpo = (places: Places, {withTerminal}: {withTerminal: boolean}): ChildProcess => {
  const {args, env} = expoCommand(places);
  const cli = createRequire(join(APP_FOLDER, 'package.json')).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [cli, ...args], {
    cwd: APP_FOLDER,
    env: {...process.env, ...env},
    stdio: withTerminal ? 'inherit' : ['ignore', 'pipe', 'inherit'],
  });
  expo.stdout?.pipe(process.stdout);
  return expo;
};
