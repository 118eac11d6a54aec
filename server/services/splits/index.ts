export { readInjuries } from './freeText/readInjuries';
export { generateSplit } from './generateSplit';
export { planSplit } from './model/planSplit';
export { SPLIT_QUESTIONS } from './model/questions';
