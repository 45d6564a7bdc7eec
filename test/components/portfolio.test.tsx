import { screen } from '@testing-library/react-native';
import { getPortfolio, saveHolding } from '@wontak/contracts/portfolio';
import { randomUUID } from 'node:crypto';
import { refusal } from '../backend/handle';
import { createMemoryBackend } from '../backend/memory-backend';
import { sampleNow } from '../support/sample-evidence';
import { letTimePass, openApp } from './support/open-app';
import { button, press, type } from './support/screen';

const row = () => screen.getByTestId('holding');
const savedRows = (backend) => [...backend.records.holdings.values()];

function holding(...lots) {
  const backend = createMemoryBackend();
  for (const lot of lots) {
    const id = randomUUID();
    const { stock } = backend.records.sheets.get(lot.symbol) ?? backend.records.sheets.get('005930');
    const rest = { source: 'manual', brokerLinkId: null, note: '', updatedAt: sampleNow.toISOString() };
    backend.records.holdings.set(id, { ...stock, ...rest, id, quantity: '10', avgCost: '68200', ...lot });
  }
  return backend;
}

test("a US stock's cost typed in won is kept in won, and a refusal loses nothing", async () => {
  const { backend } = await openApp('/holding/new?symbol=AAPL');
  type('Quantity', '0.5');
  type('Average cost', '25만 원');
  expect(screen.getByRole('radio', { name: 'KRW' })).toBeChecked();
  expect(screen.getByText('₩250,000')).toBeOnTheScreen();

  backend.fail(saveHolding, refusal(400, 'too_many_holdings', 'The portfolio is full.'));
  await press('Save');
  expect(screen.getByText('The portfolio is full.')).toBeOnTheScreen();

  backend.heal();
  backend.fail(getPortfolio, 'timeout');
  await press('Save');
  expect(savedRows(backend)).toMatchObject([
    { market: 'US', quantity: '0.5', avgCost: '250000', currency: 'KRW' },
  ]);
  expect(row()).toHaveTextContent(/0\.5 shares · avg ₩250,000.*Now \$/);
});

test('a row leads to its note, its form and its deletion', async () => {
  const { backend } = await openApp('/portfolio', { backend: holding({}) });
  expect(row()).toHaveTextContent(/100\.0%₩743,000.*\+8\.9%Now ₩74,300 · Manual\+₩61,000/);

  await press(/10 shares/);
  await press('Write a note');
  type('Note', 'x'.repeat(501));
  await press('Save');
  expect(screen.getByText(/This one has 501/)).toBeOnTheScreen();
  type('Note', 'Until spring');
  await press('Dismiss');
  await press('Keep editing');
  await press('Save');

  await press(/10 shares/);
  await press('Edit holding');
  type('Quantity', '1,000');
  await press('Save');
  expect(savedRows(backend)).toMatchObject([{ quantity: '1000', note: 'Until spring' }]);

  await press(/1,000 shares/);
  await press('Delete');
  expect(savedRows(backend)).toHaveLength(1);
  await press('Delete');
  expect(savedRows(backend)).toEqual([]);
  expect(screen.getByText('Add your first holding')).toBeOnTheScreen();
});

test('a row with no price is left out of the total, which says so', async () => {
  await openApp('/portfolio', { backend: holding({}, { symbol: '999990' }) });
  expect(screen.getByTestId('portfolio-summary')).toHaveTextContent(/₩743,000.*leave out 1 holding/);
  expect(screen.getAllByTestId('holding')[1]).toHaveTextContent(/Unavailable.*No price/);
});

test('without a rate, dollars give no total and no weight', async () => {
  const backend = holding({ symbol: 'AAPL', avgCost: '200' });
  backend.records.usdKrw = null;
  await openApp('/portfolio', { backend });
  expect(screen.getByTestId('portfolio-summary')).toHaveTextContent(
    /^Total assetsUnavailable.*exchange rate/,
  );
  expect(row()).toHaveTextContent(/Apple\$/);
});

test('a slow server gives way to Offline, and cash entered offline waits and is then sent', async () => {
  const backend = holding({});
  backend.fail(getPortfolio, 'timeout');
  const { setConnected } = await openApp('/portfolio', { backend });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await letTimePass(15_000);
  backend.heal();
  await press('Retry');

  await setConnected(false);
  expect(button('Debate · Offline')).toBeDisabled();
  await press(/Enter cash/);
  type('Dollars', '$1,200.5');
  await press('Save');
  expect(screen.getByTestId('cash')).toHaveTextContent(/₩1,680,700.*Waiting to send/);

  await setConnected(true);
  await letTimePass(500);
  expect(backend.records.cash).toMatchObject({ krw: '0', usd: '1200.5' });
  expect(screen.queryByText('Waiting to send')).toBeNull();
});
