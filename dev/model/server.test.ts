import { prechatPrompt } from '@wontak/api/features/conversations/prompts/prechat';
import OpenAI from 'openai';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { portfolioOfSample, sampleSheets } from '../../test/support/sample-sheets';
import { serveModelStandIn } from './alone';

const standIn = await serveModelStandIn();
afterEach(standIn.heal);
afterAll(() => standIn.stop());

const { MODEL_BASE_URL: baseURL, MODEL_API_KEY, MODEL_NAME: model } = standIn.settings;
const { messages } = prechatPrompt({
  sheet: sampleSheets.strong,
  portfolio: portfolioOfSample('strong'),
  prechat: [{ speaker: 'user', text: '실적은 어때요?' }],
  language: 'ko',
});
const completions = (apiKey = MODEL_API_KEY) =>
  new OpenAI({ baseURL, apiKey, maxRetries: 0 }).chat.completions;

test("OpenAI's own client reads the same reply and usage, streamed or not", async () => {
  const whole = await completions().create({ model, messages });
  const streamed = await completions()
    .stream({ model, messages, stream_options: { include_usage: true } })
    .finalChatCompletion();
  expect(whole.choices[0].message.content).toContain('38.4%');
  expect(streamed.choices[0]).toMatchObject(whole.choices[0]);
  expect(streamed.usage).toEqual(whole.usage);
});

test('a wrong key, a bad body and a foreign prompt are refused in the error format', async () => {
  await expect(completions('wrong').create({ model, messages })).rejects.toMatchObject({
    status: 401,
    code: 'invalid_api_key',
  });
  for (const others of [[], [{ role: 'user', content: 'Hello' }]])
    await expect(completions().create({ model, messages: others })).rejects.toMatchObject({ status: 400 });
});

test('a caller that hangs up is recorded', async () => {
  standIn.intercept(() => ({ stall: true }));
  const stream = await completions().create({ model, messages, stream: true });
  expect(standIn.calls.at(-1).aborted).toBe(false);
  stream.controller.abort();
  await vi.waitFor(() => expect(standIn.calls.at(-1).aborted).toBe(true), 10_000);
});
