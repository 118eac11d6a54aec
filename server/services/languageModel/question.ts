import * as z from 'zod';
import type { Prompt } from './model';

/**
 * The instructions and examples are read once and remembered, so keep them the same from one
 * request to the next. Whatever varies, the user's text above all, belongs in `input`.
 */
export interface Question<Answer> {
  instructions: string;
  examples: readonly { input: string; answer: Answer }[];
  input: string;
  /** Objects, tuples, arrays, enums and strings; every field required. */
  answer: z.ZodType<Answer>;
  maxTokens: number;
}

/**
 * Chat templates mark turns with text such as `<|im_end|>` or `[INST]`, and a model server takes
 * those for its own wherever they appear. Without their brackets they are ordinary words.
 */
function withoutMarkup(text: string): string {
  return text.replace(/(?!\n)[<>[\]|｜\p{C}]/gu, ' ');
}

export function promptFor<Answer>(question: Question<Answer>): Prompt {
  const { $schema, ...schema } = z.toJSONSchema(question.answer, {
    // llama.cpp's server reads `items` in preference to `prefixItems`.
    override: ({ jsonSchema }) => {
      if (jsonSchema.prefixItems) delete jsonSchema.items;
    },
  });
  return {
    instructions: question.instructions,
    examples: question.examples.map(({ input, answer }) => ({
      input,
      reply: JSON.stringify(answer),
    })),
    input: withoutMarkup(question.input),
    schema,
    maxTokens: question.maxTokens,
  };
}
