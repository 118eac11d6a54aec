// Bundles the app for iOS and Android, which catches imports that only a browser accepts.
import { runExpo } from './expo';

// Hermes ships its compiler for x86-64 only on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

void runExpo(['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phones', ...bytecode]);
