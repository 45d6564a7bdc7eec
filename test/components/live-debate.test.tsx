import { screen, within } from '@testing-library/react-native';
import { sendReceipt } from '@wontak/contracts/conversations';
import { startDebate } from '@wontak/contracts/debates';
import { getQuotes } from '@wontak/contracts/market';
import { AccessibilityInfo } from 'react-native';
import { createMemoryBackend } from '../backend/memory-backend';
import { letTimePass, openApp } from './support/open-app';
import { button, press } from './support/screen';

const AI_LABEL = 'AI reference information · Not investment advice';
const ALL_REVEALED_MS = 6000;

const analystMessages = () => screen.queryAllByTestId(/^message-(risk|technical|fundamental)$/);
const inRoundTwo = (event) => event.round === 2;

async function start(backend = createMemoryBackend()) {
  const app = await openApp('/prechat/005930', { backend });
  const untilOnScreen = backend.pauseStream(({ type }) => type === 'message');
  await press('Start debate');
  untilOnScreen.resume();
  await letTimePass(500);
  return app;
}

async function startAndPause(before = inRoundTwo) {
  const backend = createMemoryBackend();
  const stream = backend.pauseStream(before);
  const app = await start(backend);
  await letTimePass(ALL_REVEALED_MS);
  return { ...app, stream };
}

test('nine turns are revealed one after another, then the card, and the quota reads 1/3', async () => {
  const { backend } = await start();
  expect(analystMessages().length).toBeLessThan(9);
  expect(screen.queryByTestId('conclusion-card')).toBeNull();

  await letTimePass(ALL_REVEALED_MS);
  expect(analystMessages()).toHaveLength(9);
  for (const reply of [...analystMessages(), screen.getByTestId('conclusion-card')])
    expect(within(reply).getByText(AI_LABEL)).toBeOnTheScreen();
  expect(screen.getByTestId('disclaimer-footer')).toBeOnTheScreen();
  expect(backend.callsTo(sendReceipt)).toHaveLength(1);

  await press('Back');
  expect(screen.getAllByText(/1\/3/)[0]).toBeOnTheScreen();
});

test('it shows who is awaited, and announces each finished turn once', async () => {
  await startAndPause();
  expect(screen.getByText('3 / 9')).toBeOnTheScreen();
  expect(screen.getByText('Seulgi is preparing a rebuttal')).toBeOnTheScreen();
  const announced = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls;
  expect(announced.map(([words]) => words.split(':')[0])).toEqual(['Gaon', 'Seulgi', 'Neoul', 'Saeum']);
});

test('a turn shows its sentences before it is finished', async () => {
  await startAndPause((event) => event.type === 'message' && event.round === 2);
  expect(screen.getByTestId('unfinished-reply')).toHaveTextContent(/already assumes that recovery/);
});

test('it runs to its end while another screen is open', async () => {
  const { backend, stream } = await startAndPause();
  await press('Back');
  stream.resume();
  await letTimePass(1000);
  expect(backend.records.user.usage.debates).toBe(1);

  await press(/Samsung Electronics/);
  expect(screen.getByTestId('conclusion-card')).toBeOnTheScreen();
});

test.each([
  ['the stream drops', ({ stream }) => stream.drop()],
  ['the network goes', ({ setConnected }) => setConnected(false)],
  ['15 s pass in silence', () => letTimePass(15_000 - ALL_REVEALED_MS)],
])('it fails, free and with its messages, when %s', async (_, interrupt) => {
  const app = await startAndPause();
  expect(screen.queryByTestId('failure-card')).toBeNull();
  await interrupt(app);
  await letTimePass(500);

  expect(screen.getByTestId('failure-card')).toHaveTextContent(/connection was lost.*No quota was used/);
  expect(analystMessages()).toHaveLength(3);
  expect(app.backend.callsTo(sendReceipt)).toEqual([]);
});

test('Retry waits for the network, and then starts a new debate', async () => {
  const { backend, setConnected } = await startAndPause();
  await setConnected(false);
  expect(button('Retry · Offline')).toBeDisabled();

  await setConnected(true);
  await press('Retry');
  await letTimePass(ALL_REVEALED_MS);
  expect(screen.getByTestId('conclusion-card')).toBeOnTheScreen();
  expect([...backend.records.conversations.values()].map(({ status }) => status)).toEqual(['failed', 'done']);
});

describe('with the receipt unanswered, it offers no Retry until the server says', () => {
  async function leaveInDoubt(fault: 'lost-reply' | 'timeout', waitMs: number) {
    const backend = createMemoryBackend();
    backend.fail(sendReceipt, fault);
    await start(backend);
    await letTimePass(waitMs);
    expect(screen.getByText('Checking the result')).toBeOnTheScreen();
    expect(screen.queryByText(/Retry/)).toBeNull();
    backend.heal();
    return backend.records;
  }

  test('that it counted', async () => {
    const { user } = await leaveInDoubt('lost-reply', 1000);
    await letTimePass(ALL_REVEALED_MS);
    expect(screen.getByTestId('conclusion-card')).toBeOnTheScreen();
    expect(user.usage.debates).toBe(1);
  });

  test('that it came too late', async () => {
    const [debate] = (await leaveInDoubt('timeout', 15_000)).conversations.values();
    Object.assign(debate, { status: 'failed', failure: 'no_receipt' });
    await letTimePass(3000);
    expect(screen.getByTestId('failure-card')).toHaveTextContent(/before the result arrived/);
    expect(button('Retry')).toBeEnabled();
  });
});

describe('a refused start', () => {
  test('opens the paywall when the quota is spent', async () => {
    const backend = createMemoryBackend();
    backend.records.user.usage.debates = 3;
    await start(backend);
    expect(screen.getByText('Premium')).toBeOnTheScreen();
  });

  test("gives the server's reason otherwise", async () => {
    const backend = createMemoryBackend();
    backend.fail(startDebate, 429);
    await start(backend);
    expect(screen.getByText(/Too many requests/)).toBeOnTheScreen();
    expect(button('Start debate')).toBeEnabled();
  });
});

test('a 401 ends the stream and returns to sign-in', async () => {
  const { backend, stream } = await startAndPause();
  backend.fail(getQuotes, 401);
  const next = backend.pauseStream((event) => event.round === 3);
  stream.resume();
  await letTimePass(10_000);
  expect(screen.getByText('One stock, three views')).toBeOnTheScreen();
  expect(backend.callsTo(startDebate)[0].signal.aborted).toBe(true);

  next.resume();
  await letTimePass(500);
  expect(backend.callsTo(sendReceipt)).toEqual([]);
});
