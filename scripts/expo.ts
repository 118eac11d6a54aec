import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

/** Starts Expo's command line, by default with no Expo account or telemetry. */
export function startExpo(args: string[], env: Record<string, string> = {}): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: 'inherit',
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
  });
}

export async function runExpo(args: string[]): Promise<void> {
  const [code] = await once(startExpo(args), 'exit');
  if (code !== 0) throw new Error(`expo ${args.join(' ')} failed`);
}

export const PHONES_FOLDER = 'dist/phones';

export function exportPhones(...options: string[]): Promise<void> {
  // Hermes ships its compiler for x86-64 only on Linux.
  const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['-p', 'ios', '-p', 'android'];
  return runExpo(['export', ...platforms, '--output-dir', PHONES_FOLDER, ...flags, ...options]);
}
