import { fireEvent, screen, within } from '@testing-library/react-native';
import { getConversation } from '@wontak/contracts/conversations';
import { startDebate } from '@wontak/contracts/debates';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Share } from 'react-native';
import { addSavedDebate } from '../backend/handlers/debates';
import { createMemoryBackend } from '../backend/memory-backend';
import type { SampleName } from '../support/sample-sheets';
import { letTimePass, openApp } from './support/open-app';
import { button, press } from './support/screen';

async function openSaved(sample?: SampleName, options = {}) {
  const backend = createMemoryBackend(sample);
  const debate = addSavedDebate(backend.records, '005930');
  return { debate, ...(await openApp(`/debate/${debate.id}`, { backend, ...options })) };
}

const card = () => within(screen.getByTestId('conclusion-card'));

test('a link opens the whole card at once, and starts nothing', async () => {
  const { backend } = await openSaved();
  expect(card().getByTestId('judgment')).toHaveTextContent('Positive');
  expect(card().getAllByTestId('stance')[0]).toHaveTextContent(/SeulgiNeutral/);
  expect(card().getAllByTestId('reason')).toHaveLength(3);
  const [price, margin, worded] = card().getAllByTestId('wrong-if');
  expect(price).toHaveTextContent(
    /closes below ₩[\d,]+Now ₩74,300 · Your assets −[\d.]+% if reached[\d.]+% away/,
  );
  expect(margin).toHaveTextContent(/Last quarter 14\.1% · Checked at next results[\d.]+%p away/);
  expect(worded).toHaveTextContent(/Demand for memory turns down.*yours to watch/);
  expect(backend.callsTo(startDebate)).toEqual([]);
});

test('the card speaks Korean on a Korean phone', async () => {
  await openSaved('heldHeavily', { language: 'ko' });
  expect(card().getByTestId('judgment')).toHaveTextContent('긍정');
  expect(card().getByText(/^종가가 [\d,]+원 아래로 내려가면$/)).toBeOnTheScreen();
});

test('the card names missing data', async () => {
  await openSaved('noHistory');
  expect(card().getByText('Price history was unavailable')).toBeOnTheScreen();
});

test('a repeat debate sets the earlier judgment beside the new one', async () => {
  await openSaved('repeat');
  expect(card().getByRole('button', { name: 'This time' })).toHaveTextContent(
    /NeutralThis timePositivePrice since\+/,
  );
  expect(card().getByText(/The judgment has changed · ₩[\d,]+ → ₩74,300/)).toBeOnTheScreen();
});

test('a cited figure explains itself, and leads on to the evidence', async () => {
  const { user } = await openSaved();
  await user.press(card().getByRole('button', { name: '14.1%' }));
  await letTimePass(250);
  for (const words of ['Operating margin', 'Q3 2026', 'Matches the data', 'Company financial statements'])
    expect(screen.getByText(words)).toBeOnTheScreen();

  await press('See all evidence');
  for (const name of ['Price and trend', 'Risk', 'Earnings', 'Valuation', 'Your account', 'Recent headlines'])
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: /^Closing prices.*Wrong past ₩/ })).toBeOnTheScreen();
  await press('Cash share');
  expect(screen.getByText('Computed from your portfolio')).toBeOnTheScreen();
});

test('"Answers Neoul" leads to what Neoul said the round before', async () => {
  const { user } = await openSaved();
  const closing = screen.getAllByTestId('message-risk')[2];
  await user.press(within(closing).getByRole('button', { name: 'Answers Neoul' }));
  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    [expect.stringMatching(/^Neoul: An RSI of/)],
  ]);
});

test('scrolling away from the end offers the jump back', async () => {
  await openSaved();
  const thread = screen.getByTestId('thread');
  const scrollTo = (y: number) =>
    fireEvent.scroll(thread, { nativeEvent: { contentOffset: { y }, layoutMeasurement: { height: 700 } } });
  fireEvent(thread, 'layout', { nativeEvent: { layout: { height: 700 } } });
  fireEvent(screen.getByTestId('message-moderator'), 'layout', { nativeEvent: { layout: { height: 2000 } } });
  fireEvent(thread, 'contentSizeChange', 390, 2700);
  scrollTo(1996);
  scrollTo(1960);
  expect(screen.queryByText('See the conclusion')).toBeNull();

  scrollTo(900);
  await press('See the conclusion');
  expect(screen.queryByText('See the conclusion')).toBeNull();
});

describe('sharing', () => {
  test('sends the previewed summary, labelled as AI and without the position', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openSaved();
    await press('Share');
    const preview = screen.getByTestId('share-preview').props.children;
    await press('Share');

    expect(share).toHaveBeenCalledWith({ message: preview });
    expect(preview).toMatch(
      /AI-generated.*Positive.*margin is back at 14\.1%.*closes below.*not investment advice/s,
    );
    expect(preview).not.toMatch(/58\.3|assets/);
  });

  test('sends the full text as a file, with the position only when asked, and deletes it with the session', async () => {
    const { user, backend } = await openSaved();
    await press('Share');
    await user.press(screen.getByRole('radio', { name: 'Full text' }));
    expect(screen.getByTestId('share-preview')).toHaveTextContent(/Volatility is/);
    expect(screen.getByTestId('share-preview')).not.toHaveTextContent(/58\.3|note/);

    await user.press(screen.getByRole('checkbox'));
    await press('Share');
    const [[uri]] = jest.mocked(shareAsync).mock.calls;
    expect(await new File(uri).text()).toMatch(/58\.3% of all assets.*not investment advice/s);

    backend.records.token = 'another';
    await letTimePass(16_000);
    expect(new File(uri).exists).toBe(false);
  });
});

test('deleting asks first, and then leaves for Home', async () => {
  const { backend } = await openSaved();
  await press('More');
  await press('Delete');
  expect(backend.records.conversations.size).toBe(1);

  await press('Delete');
  expect(backend.records.conversations.size).toBe(0);
  expect(button('New debate')).toBeOnTheScreen();
});

test('a debate that is gone says so', async () => {
  await openApp('/debate/7b0c3f0e-52a1-4c57-9d0e-3f6f1b6a9c21');
  expect(screen.getByText('This record was not found')).toBeOnTheScreen();
});

test('a silent server gives a spinner for 15 s, then Offline with a retry', async () => {
  const backend = createMemoryBackend();
  backend.fail(getConversation, 'timeout');
  await openApp(`/debate/${addSavedDebate(backend.records, '005930').id}`, { backend });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await letTimePass(15_000);
  expect(screen.getByText('Offline')).toBeOnTheScreen();

  backend.heal();
  await press('Retry');
  expect(screen.getByTestId('conclusion-card')).toBeOnTheScreen();
});
