import { fireEvent, render, screen } from '@testing-library/react-native';
import { EarningsChart } from '@/components/charts/EarningsChart';
import { LineChart } from '@/components/charts/LineChart';

const layOut = (element) => fireEvent(element, 'layout', { nativeEvent: { layout: { width: 300 } } });
const drawing = () => JSON.stringify(screen.toJSON());

function drawCloses(closes: number[]) {
  const points = closes.map((close, index) => ({ date: `2027-01-0${index + 4}`, close }));
  render(<LineChart label="Prices" points={points} formatValue={(value) => `$${value}`} />);
  layOut(screen.getByRole('img'));
}

test('a finger on the line reads that day, and lifting it returns to the newest', () => {
  drawCloses([100, 90, 120]);
  fireEvent(screen.getByRole('img'), 'responderMove', { nativeEvent: { locationX: 140 } });
  for (const words of ['$90', '−10.0%', 'Jan 5, 2027']) expect(screen.getByText(words)).toBeOnTheScreen();

  fireEvent(screen.getByRole('img'), 'responderRelease');
  expect(screen.getByText('$120')).toBeOnTheScreen();
});

test.each([[[2800, 2800, 2800]], [[0.4312]]])('a flat series %j is still drawn', (closes) => {
  drawCloses(closes);
  expect(drawing()).toContain('RNSVGPath');
  expect(drawing()).not.toContain('NaN');
});

test('a tap on the bars reads that period, with a loss as a loss and a gap as a gap', () => {
  const periods = [
    { end: '2026-06-30', revenue: 500e9, operatingProfit: -25e9, netIncome: null },
    { end: '2026-09-30', revenue: 600e9, operatingProfit: null, netIncome: null },
  ];
  render(<EarningsChart periods={periods} kind="quarter" currency="KRW" />);
  const june = screen.getByRole('button', { name: /^Q2 2026/ });
  layOut(june);
  expect(screen.getAllByText('n/a')).toHaveLength(2);

  fireEvent.press(june);
  expect(screen.getByText('−₩25B')).toBeOnTheScreen();
  expect(drawing()).not.toContain('NaN');
});
