// Writes ios/ and android/ afresh from app.json and native/.
import { readFileSync, writeFileSync } from 'node:fs';

import { runExpo } from './expo';

// Expo would move itself and React Native to "dependencies", which are the server's alone.
const manifest = readFileSync('package.json');

void runExpo(['prebuild', '--clean', '--no-install', ...process.argv.slice(2)]).finally(() =>
  writeFileSync('package.json', manifest),
);
