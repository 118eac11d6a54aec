import { log as serverLog } from '../log';
import { embeddedModel } from './embedded/embeddedModel';
import { NO_MODEL, type LanguageModel } from './model';
import { promptFor, type Question } from './question';
import { remoteModel } from './remoteModel';
import { DEFAULT_MODEL, type ModelSettings } from './settings';

const log = (line: string): void => serverLog.info(`Language model: ${line}`);

/**
 * Returns at once; the model loads in the background. `warmUps` holds a sample of each question
 * that will be asked.
 */
export function openModel(
  settings: ModelSettings,
  warmUps: readonly Question<unknown>[],
): LanguageModel {
  const { AI_MODEL, AI_BASE_URL } = settings;
  if (AI_MODEL === 'off') {
    log('off. Plans are made by the planner alone.');
    return NO_MODEL;
  }
  if (AI_BASE_URL) {
    return remoteModel({ baseUrl: AI_BASE_URL, name: AI_MODEL, apiKey: settings.AI_API_KEY, log });
  }
  return embeddedModel({
    source: AI_MODEL ?? DEFAULT_MODEL,
    folder: settings.AI_MODEL_DIR,
    threads: settings.AI_THREADS,
    warmUps: warmUps.map(promptFor),
    log,
  });
}
