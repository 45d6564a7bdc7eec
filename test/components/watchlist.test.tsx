import { screen } from '@testing-library/react-native';
import { watchStock } from '@wontak/contracts/watchlist';
import { randomUUID } from 'node:crypto';
import { refusal } from '../backend/handle';
import { sampleNow } from '../support/sample-evidence';
import { letTimePass, openApp } from './support/open-app';
import { button, press, type } from './support/screen';

test('the star works offline, and goes back when the server refuses', async () => {
  const { backend, setConnected } = await openApp('/prechat/005930');
  backend.fail(watchStock, refusal(400, 'too_many_watched', 'A watchlist holds at most 300 stocks.'));
  await press('Add to watchlist');
  expect(screen.getByText('A watchlist holds at most 300 stocks.')).toBeOnTheScreen();

  backend.heal();
  await setConnected(false);
  await press('Add to watchlist');
  expect(button('Remove from watchlist')).toBeOnTheScreen();
  await setConnected(true);
  await letTimePass(2000);
  expect([...backend.records.watched.keys()]).toEqual(['005930']);
});

test('the editor gives each level its distance, holds back a bad pair, and asks before levels are lost', async () => {
  const { backend } = await openApp('/stock/005930');
  await press(/^Price alert/);
  type('At or above', '6만');
  expect(screen.getByText('−19.2%')).toBeOnTheScreen();
  expect(screen.getByText(/The price is already there/)).toBeOnTheScreen();
  await press('−10% from the price');
  await press('Save');
  expect(screen.getByText('The upper level must be higher than the lower one.')).toBeOnTheScreen();

  await press('Turn off: At or above');
  await press('Save');
  expect(backend.records.watched.get('005930')).toMatchObject({ alertAbove: null, alertBelow: '66900' });

  await press('Remove from watchlist');
  expect(backend.records.watched.size).toBe(1);
  await press('Remove');
  expect(backend.records.watched.size).toBe(0);
});

test('an alert arrives in the open list by itself', async () => {
  const { backend } = await openApp('/alerts');
  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  backend.records.alerts.push({
    id: randomUUID(),
    type: 'sync',
    symbol: null,
    conversationId: null,
    message: 'Sync failed',
    explanation: 'Check the link',
    detail: { type: 'sync', broker: 'kis', linkId: randomUUID() },
    read: false,
    createdAt: sampleNow.toISOString(),
  });
  await letTimePass(11_000);
  expect(button(/^Unread, Sync failed/)).toBeOnTheScreen();
  await press('Mark all as read');
  expect(button(/^Sync failed/)).toBeOnTheScreen();
});
