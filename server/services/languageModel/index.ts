export { createEngine, type Ask, type Engine } from './engine';
export { NO_MODEL, whenSettled, type LanguageModel, type ModelState, type Prompt } from './model';
export { openModel } from './openModel';
export type { Question } from './question';
