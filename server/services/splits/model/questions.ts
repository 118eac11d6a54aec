import * as z from 'zod';
import type { Question } from '../../languageModel';
import { rewriteQuestionOf, subjectQuestionOf } from '../../plans/agreedReading';

export const subjectQuestion = subjectQuestionOf(
  'Name the part of the body or the health problem that the text is about, in one common English word. Say "nonsense" for a made-up word.',
  {
    'olecranon swelling': 'elbow',
    'bad trazzle': 'nonsense',
    'Schmerzen im Nacken': 'neck',
    'my printer is broken': 'machine',
    'cracked talus': 'ankle',
    'worn acetabulum': 'hip',
    'me duele la muñeca': 'wrist',
    'leaky mitral valve': 'heart',
    'busy on Tuesdays': 'schedule',
    'popliteal cyst': 'knee',
  },
);

export const rewriteQuestion = rewriteQuestionOf(
  'Rewrite a note to a fitness coach in the simplest English. Answer "unknown" if the note is gibberish or is not about the body.',
  {
    'glenoid damage': 'shoulder pain',
    'no blorfen': 'unknown',
    'mal au dos': 'back pain',
    'I live near a river': 'unknown',
    'sono incinta': 'pregnant',
    'lunate fracture': 'wrist pain',
    Knieschmerzen: 'knee pain',
    'sore calcaneus': 'foot pain',
    'myocardial scarring': 'heart problem',
  },
);

function liftInput(wish: string, lines: readonly string[][]): string {
  return [...lines.map((names) => names.join(' / ')), `The trainee: ${wish}`].join('\n');
}

/** Each lift has a line of its own to choose from, so that any answer is a safe one. */
export function liftQuestion(
  wish: string,
  lines: readonly string[][],
): Question<{ lifts: string[] }> {
  const [first = z.string(), ...others] = lines.map((names) => z.enum(names));
  const example = [
    ['Barbell Back Squat', 'Goblet Squat'],
    ['Push-Up', 'Dip'],
  ];
  return {
    instructions:
      'You are a strength coach. From each line choose the one exercise that suits the trainee best.',
    examples: [
      {
        input: liftInput('beginner, general fitness', example),
        answer: { lifts: ['Goblet Squat', 'Push-Up'] },
      },
    ],
    input: liftInput(wish, lines),
    answer: z.object({ lifts: z.tuple([first, ...others]) }),
    maxTokens: 120,
  };
}

/** A sample of each question, to warm the model with. */
export const SPLIT_QUESTIONS: readonly Question<unknown>[] = [
  liftQuestion('beginner', [['Squat', 'Lunge']]),
  subjectQuestion('none'),
  rewriteQuestion('none'),
];
