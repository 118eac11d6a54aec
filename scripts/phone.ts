// Serves the API and Expo's development server to the local network.
import { spawn } from 'node:child_process';

import { startExpo } from './expo';

const api = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], {
  stdio: ['ignore', 'inherit', 'inherit'],
  env: { HOST: '0.0.0.0', ...process.env },
});
// Offline mode serves on the local network, and refuses an explicit --lan.
const expo = startExpo(['start', '--go'], { EXPO_PUBLIC_API_PORT: process.env.PORT ?? '4000' });

function stop(code: number | null): void {
  api.kill();
  expo.kill();
  process.exitCode = code ?? 0;
}

api.on('exit', stop);
expo.on('exit', stop);
process.on('SIGTERM', () => stop(0));
