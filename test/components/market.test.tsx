import { randomUUID } from 'node:crypto';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getQuotes } from '@wontak/contracts/market';
import { getMarketOverview } from '@wontak/contracts/market-overview';
import { AppState, Platform } from 'react-native';
import { createMemoryBackend } from '../backend/memory-backend';
import { letTimePass, openApp } from './support/open-app';
import { button, press } from './support/screen';

function holderOfSamsung() {
  const backend = createMemoryBackend();
  const { sheets, holdings, user } = backend.records;
  const id = randomUUID();
  const lot = { id, quantity: '120', avgCost: '68200', source: 'manual', brokerLinkId: null, note: '' };
  holdings.set(id, { ...sheets.get('005930').stock, ...lot, updatedAt: user.createdAt });
  return backend;
}

const moveApp = (state) =>
  act(async () => {
    for (const [event, listener] of AppState.addEventListener.mock.calls)
      if (event === 'change') listener(state);
  });

test('quotes refresh only on the screen in view while the app is in front, and outlast a failure', async () => {
  const { backend } = await openApp('/market', { backend: holderOfSamsung() });
  expect(screen.getByTestId('index-NASDAQ')).toHaveTextContent(/Unavailable/);
  expect(screen.getByLabelText('100 JPY 942.10')).toBeVisible();

  backend.fail(getMarketOverview, 429);
  await letTimePass(15_500);
  expect(backend.callsTo(getMarketOverview)).toHaveLength(2);
  expect(screen.getByText(/The last known ones are shown/)).toBeVisible();
  expect(screen.getByTestId('index-KOSPI')).toHaveTextContent('KOSPI16:003,412.58+0.84%');

  await press(/005930/);
  expect(button(/120 shares held/)).toHaveTextContent(/Weight 100\.0%₩8,916,000\+8\.9%/);
  backend.calls.length = 0;
  await letTimePass(15_500);
  await moveApp('background');
  await letTimePass(15_500);
  expect(backend.callsTo(getMarketOverview)).toHaveLength(0);
  expect(backend.callsTo(getQuotes)).toHaveLength(1);
});

test("the system's picker chooses the dividend month, where an undeclared amount is not zero", async () => {
  await openApp('/dividends?month=soon', { backend: holderOfSamsung() });
  expect(screen.getByTestId('expected-total')).toHaveTextContent(/Expected in Jan, before tax₩43,320/);

  await press('Choose a month');
  const firstOfFebruary = new Date(2027, 1, 1);
  if (Platform.OS === 'android') {
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    await act(async () => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, firstOfFebruary));
    await letTimePass(500);
  } else {
    fireEvent(screen.getByTestId('month-wheels'), 'valueChange', {}, firstOfFebruary);
    await press('Show Feb 2027');
  }
  expect(screen.getByTestId('expected-total')).toHaveTextContent(
    /Expected in Feb, before taxNot declared yet/,
  );
  expect(screen.getByRole('checkbox', { name: 'Mon, Feb 1, Ex-date' })).toBeVisible();
  expect(screen.queryByText(/₩0/)).toBeNull();
});
