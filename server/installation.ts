// What differs between a checkout, which runs the TypeScript, and the package built into dist/.
import { homedir } from 'node:os';
import { extname, join } from 'node:path';

const EXTENSION = extname(__filename);
const isPackage = EXTENSION === '.js';

export const WEB_APP_FOLDER = join(__dirname, isPackage ? '../web' : '../dist/web');

/** npm replaces a package's own folder on every update. */
export const DEFAULT_DATA_DIR = isPackage
  ? join(homedir(), '.local', 'share', 'weight-workout-tracker')
  : '.data';

/** How to run one of the server's modules as a process or a thread of its own. */
export function programAt(folder: string, name: string): { path: string; execArgv: string[] } {
  return { path: join(folder, name + EXTENSION), execArgv: isPackage ? [] : ['--import', 'tsx'] };
}
