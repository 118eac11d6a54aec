import type { ChatHistoryItem, GbnfJsonObjectSchema, LlamaChat } from 'node-llama-cpp';
import type { Prompt } from '../model';

/** Room for one question's instructions, examples, input and answer. */
const CONTEXT_TOKENS = 768;
/** Each kind of question keeps its instructions and examples evaluated, in a sequence of its own. */
const REMEMBERED_QUESTIONS = 6;
/** Work can be stopped only between batches. */
const BATCH_TOKENS = 128;

export type Complete = (prompt: Prompt, signal?: AbortSignal) => Promise<string>;

function historyOf({ instructions, examples, input }: Prompt): ChatHistoryItem[] {
  return [
    { type: 'system', text: instructions },
    ...examples.flatMap((example): ChatHistoryItem[] => [
      { type: 'user', text: example.input },
      { type: 'model', response: [example.reply] },
    ]),
    { type: 'user', text: input },
  ];
}

export async function loadLlama(modelPath: string, threads: number): Promise<Complete> {
  const library = await import('node-llama-cpp');
  const llama = await library.getLlama({ build: 'never', maxThreads: threads });
  // Mapped weights would be held twice, since the CPU backend repacks them.
  const model = await llama.loadModel({ modelPath, useMmap: false });
  const chats = new Map<string, LlamaChat>();

  async function chatFor({ instructions }: Prompt): Promise<LlamaChat> {
    let chat = chats.get(instructions);
    chats.delete(instructions);
    const [oldest] = chats;
    if (!chat && oldest && chats.size >= REMEMBERED_QUESTIONS) {
      chats.delete(oldest[0]);
      chat = oldest[1];
    }
    if (!chat) {
      const context = await model.createContext({
        contextSize: CONTEXT_TOKENS,
        batchSize: BATCH_TOKENS,
        threads,
      });
      chat = new library.LlamaChat({ contextSequence: context.getSequence() });
    }
    chats.set(instructions, chat);
    return chat;
  }

  return async (prompt, signal) => {
    const chat = await chatFor(prompt);
    const { response } = await chat.generateResponse(historyOf(prompt), {
      grammar: await llama.createGrammarForJsonSchema(prompt.schema as GbnfJsonObjectSchema),
      maxTokens: prompt.maxTokens,
      temperature: 0,
      repeatPenalty: false,
      signal,
    });
    return response;
  };
}
