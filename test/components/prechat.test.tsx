import { act, fireEvent, screen } from '@testing-library/react-native';
import { askModerator, startDebate } from '@wontak/contracts/debates';
import { router } from 'expo-router';
import { createMemoryBackend } from '../backend/memory-backend';
import { letTimePass, openApp } from './support/open-app';
import { button, press } from './support/screen';

const QUESTION = 'I need the money by May. Is it too risky?';
const ANSWER = /The factor to consider is a PBR of/;

const box = () => screen.getByLabelText('Ask the moderator');
const openPrechat = (backend = createMemoryBackend()) => openApp('/prechat/005930', { backend });

async function ask(question = QUESTION) {
  fireEvent.changeText(box(), question);
  await press('Send');
}

test('a starter is answered under the live quote, counted, and not offered again', async () => {
  await openPrechat();
  expect(screen.getByText(/^₩74,300/)).toBeOnTheScreen();
  await press('Biggest risk?');

  expect(screen.getByTestId('message-user')).toHaveTextContent('Biggest risk?');
  expect(screen.getByTestId('message-moderator')).toHaveTextContent(/PBR of .*Not investment advice/);
  expect(screen.getByText('1/20')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Biggest risk?' })).toBeNull();
});

test('a paid tier has no count', async () => {
  const backend = createMemoryBackend();
  backend.records.user.tier = 'pro';
  await openPrechat(backend);
  await ask();
  expect(screen.queryByText(/^\d+\//)).toBeNull();
});

test('the thread is carried into the debate, left out of what is shared, and there on return', async () => {
  const { user } = await openPrechat();
  await ask();
  fireEvent.changeText(box(), 'And the divid');
  await press('Start debate');
  await letTimePass(6000);
  expect(screen.getByTestId('message-moderator')).toHaveTextContent(/money by May/);

  await press('Share');
  await user.press(screen.getByRole('radio', { name: 'Full text' }));
  expect(screen.getByTestId('share-preview')).not.toHaveTextContent(/May|risky/);
  await press('Dismiss');

  await act(async () => router.push('/prechat/005930'));
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
  expect(box()).toHaveDisplayValue('And the divid');
});

test('a debate started while the first question is on its way still gets it', async () => {
  const { backend } = await openPrechat();
  const stream = backend.pauseStream(({ type }) => type === 'started');
  await ask();
  await press('Start debate');
  stream.resume();
  await letTimePass(500);
  const [prechatId] = backend.records.conversations.keys();
  expect(backend.callsTo(startDebate)[0].input).toEqual({ body: { symbol: '005930', prechatId } });
});

test('a slow answer is owned up to, and still arrives', async () => {
  const { backend } = await openPrechat();
  const stream = backend.pauseStream(({ type }) => type === 'delta');
  await ask();
  expect(screen.queryByText(/slower than usual/)).toBeNull();
  await letTimePass(12_500);
  expect(screen.getByText(/slower than usual/)).toBeOnTheScreen();
  stream.resume();
  await letTimePass(500);
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test('a reload finds the thread by its address', async () => {
  const { backend } = await openPrechat();
  await ask();
  screen.unmount();
  const [prechatId] = backend.records.conversations.keys();
  await openApp(`/prechat/005930?chat=${prechatId}`, { backend });
  expect(await screen.findByTestId('message-user')).toHaveTextContent(QUESTION);
});

describe('a question that was not taken goes back into the box', () => {
  test('after a refusal', async () => {
    const { backend } = await openPrechat();
    backend.fail(askModerator, 429);
    await ask();
    expect(screen.getByText(/Too many requests/)).toBeOnTheScreen();
    expect(box()).toHaveDisplayValue(QUESTION);
    expect(screen.queryByTestId('message-user')).toBeNull();
  });

  test('after a time-out, ahead of what was typed since', async () => {
    const { backend } = await openPrechat();
    backend.fail(askModerator, 'timeout');
    await ask();
    fireEvent.changeText(box(), 'Also');
    await letTimePass(15_000);
    expect(box().props.value).toBe(`${QUESTION}\nAlso`);
  });

  test("behind the paywall when the day's questions are spent", async () => {
    const { backend } = await openPrechat();
    backend.records.user.prechatToday = 20;
    await ask();
    expect(screen.getByText('Premium')).toBeOnTheScreen();
    await press('Close');
    expect(box()).toHaveDisplayValue(QUESTION);
  });
});

test('a question whose answer was cut off keeps its bubble, and Retry does not double it', async () => {
  const { backend } = await openPrechat();
  const stream = backend.pauseStream(({ type }) => type === 'delta');
  await ask();
  expect(screen.getByText('Gaon is looking at the data')).toBeOnTheScreen();
  stream.drop();
  await letTimePass(500);

  await press('Retry');
  expect(screen.getAllByTestId('message-user')).toHaveLength(1);
  expect(screen.getByText(ANSWER)).toBeOnTheScreen();
});

test('text past the limit is kept whole, and cannot be sent', async () => {
  await openPrechat();
  fireEvent.changeText(box(), '가'.repeat(2001));
  expect(screen.getByText('A message can have 2,000 characters. This one has 2,001.')).toBeOnTheScreen();
  expect(button('Send')).toBeDisabled();
});

test('a link to an unknown stock leads to the picker', async () => {
  await openApp('/prechat/ZZZZ9');
  await press('Pick another stock');
  expect(button(/Samsung Electronics \(Pref/)).toBeOnTheScreen();
});

test('nothing of it is left for whoever signs in next', async () => {
  const { backend } = await openPrechat();
  await ask();
  backend.fail(askModerator, 401);
  await ask('Still there?');
  // The next account has no such chat on the server, so anything shown would come from the device.
  backend.records.conversations.clear();

  fireEvent.changeText(screen.getByLabelText('E-mail'), 'next@example.com');
  await press('Send code');
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), backend.records.signInCode);
  await letTimePass(1000);
  expect(box()).toHaveDisplayValue('');
  expect(screen.queryByTestId('message-user')).toBeNull();
});
