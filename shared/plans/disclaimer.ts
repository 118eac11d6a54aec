export const AI_DISCLAIMER =
  'This plan is a suggestion generated automatically with AI. It is not a medical, nutritional ' +
  'or physical-education service. See a qualified professional before starting.';
