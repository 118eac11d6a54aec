import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Starts Expo's command line, kept off the network. */
export function startExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

export async function runExpo(args: string[]): Promise<void> {
  const [code] = await once(startExpo(args), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}
