import * as z from 'zod';
import type { Question } from '../../languageModel';

// The two questions about a phrase share no wording and no examples, so that they rarely make the
// same mistake. Their answers are free text because a model that is held to a list of foods picks
// one even for "zorblax". The word list then reads those answers, and no user ever sees them.

const wordsSchema = z.string().max(40);

export function subjectQuestion(phrase: string): Question<{ subject: string }> {
  return {
    instructions:
      'Name the subject of the text in one common English word. Say "nonsense" for a made-up word.',
    examples: Object.entries({
      'hate linguine': 'pasta',
      'allergic to trazzle': 'nonsense',
      'ohne Zwiebeln': 'onions',
      'no toaster': 'appliance',
      'I have epilepsy': 'illness',
      'I like mortadella': 'pork',
      'allergic to latex': 'rubber',
      'love Sicilian dishes': 'Italian',
      'no quiero pavo': 'turkey',
      'I am always in a rush': 'quick',
      'no morels': 'mushrooms',
    }).map(([input, subject]) => ({ input, answer: { subject } })),
    input: phrase,
    answer: z.object({ subject: wordsSchema }),
    maxTokens: 16,
  };
}

export function rewriteQuestion(phrase: string): Question<{ plain: string }> {
  return {
    instructions:
      'Rewrite a note about a diet in the simplest English. Replace a rare food with its everyday kind. Answer "unknown" if the note is gibberish or is not about food or health.',
    examples: Object.entries({
      'no manchego': 'no cheese',
      'no blorfen': 'unknown',
      'ich liebe Kartoffeln': 'love potatoes',
      'allergic to turbot': 'allergic to fish',
      'I have arthritis': 'medical condition',
      'no oxtail': 'no beef',
      'allergic to dust': 'unknown',
      'sans ail': 'no garlic',
      'love Punjabi food': 'love Indian food',
      'hate serranos': 'hate chillies',
      'cannot spend long at the stove': 'quick meals',
      'sono incinta': 'pregnant',
    }).map(([input, plain]) => ({ input, answer: { plain } })),
    input: phrase,
    answer: z.object({ plain: wordsSchema }),
    maxTokens: 20,
  };
}

function dinnerInput(likes: readonly string[], nights: readonly string[][]): string {
  const choices = nights.map((names) => names.join(' / '));
  return [...choices, `The diner likes: ${likes.join(', ') || 'variety'}`].join('\n');
}

/** Each night has dishes of its own, since a grammar cannot forbid repeats within one list. */
export function dinnerQuestion(
  likes: readonly string[],
  nights: readonly string[][],
): Question<{ dinners: string[] }> {
  const [first = z.string(), ...others] = nights.map((names) => z.enum(names));
  const exampleNights = [
    ['Beef stew', 'Lemon chicken'],
    ['Chicken fajitas', 'Baked trout'],
    ['Mushroom risotto', 'Chicken curry'],
  ];
  return {
    instructions:
      'Plan a week of dinners. From each line choose the one dish that suits the diner best.',
    examples: [
      {
        input: dinnerInput(['chicken'], exampleNights),
        answer: { dinners: ['Lemon chicken', 'Chicken fajitas', 'Chicken curry'] },
      },
    ],
    input: dinnerInput(likes, nights),
    answer: z.object({ dinners: z.tuple([first, ...others]) }),
    maxTokens: 160,
  };
}

/** A sample of each question, to warm the model with. */
export const MEAL_QUESTIONS: readonly Question<unknown>[] = [
  dinnerQuestion([], [['Soup', 'Salad']]),
  subjectQuestion('none'),
  rewriteQuestion('none'),
];
