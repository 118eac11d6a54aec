import * as z from 'zod';
import type { Question } from '../../languageModel';
import { rewriteQuestionOf, subjectQuestionOf } from '../../plans/agreedReading';

// The two questions share no wording and no examples, so that they rarely make the same mistake.

export const subjectQuestion = subjectQuestionOf(
  'Name the subject of the text in one common English word. Say "nonsense" for a made-up word.',
  {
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
  },
);

export const rewriteQuestion = rewriteQuestionOf(
  'Rewrite a note about a diet in the simplest English. Replace a rare food with its everyday kind. Answer "unknown" if the note is gibberish or is not about food or health.',
  {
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
  },
);

function dinnerInput(likes: readonly string[], nights: readonly string[][]): string {
  const choices = nights.map((names) => names.join(' / '));
  return [...choices, `The diner likes: ${likes.join(', ') || 'variety'}`].join('\n');
}

/** A dish is answered by the first words that tell it apart, since writing is the slow part. */
export function shortNames(names: readonly string[]): string[] {
  for (let length = 2; ; length += 1) {
    const short = names.map((name) => name.split(' ', length).join(' '));
    if (new Set(short).size === new Set(names).size) return short;
  }
}

/** Each night has dishes of its own, since a grammar cannot forbid repeats within one list. */
export function dinnerQuestion(
  likes: readonly string[],
  nights: readonly string[][],
): Question<{ dinners: string[] }> {
  const [first = z.string(), ...others] = nights.map((names) => z.enum(shortNames(names)));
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
    maxTokens: 120,
  };
}

/** A sample of each question, to warm the model with. */
export const MEAL_QUESTIONS: readonly Question<unknown>[] = [
  dinnerQuestion([], [['Soup', 'Salad']]),
  subjectQuestion('none'),
  rewriteQuestion('none'),
];
