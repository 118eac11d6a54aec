import { log } from '../services/log';
import type { Settings } from '../settings';
import { start } from '../start';

/** Serves until it is told to stop. Ending it abruptly loses nothing that was acknowledged. */
export async function serve(settings: Settings): Promise<void> {
  const { url, stop } = await start(settings);
  // The listeners stay, because a terminal and npm can each pass on the same Ctrl+C.
  const signalled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  console.log(`Weight Workout Tracker is running at ${url}`);
  log.info({ signal: await signalled }, 'Stopping');
  await stop();
  log.info('Stopped');
  // A download of the model's weights, or an idle connection to S3, needn't be waited for.
  process.exit(0);
}
