import { readSettings } from './settings';
import { start } from './start';

async function main(): Promise<void> {
  const { url } = await start(readSettings(process.env));
  console.log(`Weight Workout Tracker is running at ${url}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
