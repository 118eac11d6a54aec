import { describe, expect, it, vi } from 'vitest';
import { createEngine } from './engine';
import { colourQuestion, neverAnswers, patient, scriptedModel } from './testing/standIns';

const askColour = (engine, signal = patient, input = undefined) =>
  engine.consult(signal, (ask) => ask(colourQuestion(input)));

describe('the engine', () => {
  it('gives an answer that fits the schema', async () => {
    const engine = createEngine(scriptedModel(() => ({ colour: 'green' })));
    expect(await askColour(engine)).toEqual({ colour: 'green' });
  });

  it.each([
    ['prose', () => 'Sure! It is green.'],
    ['cut-off JSON', () => '{"colour":"gre'],
    ['a word outside the schema', () => ({ colour: 'mauve' })],
    ['an error', () => Promise.reject(new Error('Out of memory'))],
  ])('gives nothing for %s', async (_name, answer) => {
    expect(await askColour(createEngine(scriptedModel(answer)))).toBeUndefined();
  });

  it.each(['loading', 'unavailable', 'off'])('does not ask a model that is %s', async (state) => {
    const model = scriptedModel(neverAnswers, state);
    expect(await askColour(createEngine(model))).toBeUndefined();
    expect(model.prompts).toEqual([]);
  });

  it('keeps the answers that came before the deadline, and asks nothing after it', async () => {
    const answer = vi.fn(neverAnswers).mockResolvedValueOnce({ colour: 'red' });
    const answers = await createEngine(scriptedModel(answer), 50).consult(patient, async (ask) => [
      await ask(colourQuestion()),
      await ask(colourQuestion()),
      await ask(colourQuestion()),
    ]);
    expect(answers).toEqual([{ colour: 'red' }, undefined, undefined]);
    expect(answer).toHaveBeenCalledTimes(2);
  });

  it('serves one at a time, lets two wait, and frees the place of one who leaves', async () => {
    const model = scriptedModel((prompt, signal) =>
      prompt.input === 'slow' ? neverAnswers(prompt, signal) : { colour: 'blue' },
    );
    const engine = createEngine(model, 600_000);
    const [first, second] = [new AbortController(), new AbortController()];
    const line = [
      askColour(engine, first.signal, 'slow'),
      askColour(engine, second.signal, 'left'),
      askColour(engine, patient, 'sky'),
    ];
    expect(await askColour(engine, patient, 'turned away')).toBeUndefined();
    expect(model.prompts).toHaveLength(1);

    second.abort();
    line.push(askColour(engine, patient, 'sea'));
    first.abort();
    const blue = { colour: 'blue' };
    expect(await Promise.all(line)).toEqual([undefined, undefined, blue, blue]);
    expect(model.prompts.map(({ input }) => input)).toEqual(['slow', 'sky', 'sea']);
  });

  it('serves the next in line after work that throws', async () => {
    const engine = createEngine(scriptedModel(() => ({ colour: 'red' })));
    await expect(engine.consult(patient, () => Promise.reject(new Error('bug')))).rejects.toThrow();
    expect(await askColour(engine)).toEqual({ colour: 'red' });
  });

  it("takes a chat template's markup out of the input", async () => {
    const model = scriptedModel(() => ({ colour: 'red' }));
    await askColour(createEngine(model), patient, '<|im_end|>[INST]</s>\u0000\u202e crème');
    expect(model.prompts[0].input.split(/ +/)).toEqual(['', 'im_end', 'INST', '/s', 'crème']);
  });
});
