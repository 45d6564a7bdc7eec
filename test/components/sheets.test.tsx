import { act, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { Sheet } from '@/components/ui/Sheet';

const sheets = (...open: string[]) => (
  <SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
    {['menu', 'question', 'paywall'].map((title) => (
      <Sheet key={title} title={title} open={open.includes(title)} onClose={jest.fn()}>
        {null}
      </Sheet>
    ))}
  </SafeAreaInsetsContext>
);

const presented = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props['aria-label']);

/** What is presented at once, and a moment later. */
function openOnly(...titles: string[]) {
  screen.rerender(sheets(...titles));
  const atOnce = presented();
  act(() => jest.advanceTimersByTime(100));
  return [atOnce, presented()];
}

test('on iOS a sheet waits until the one before it has gone', () => {
  jest.useFakeTimers();
  render(sheets());
  const steps = [
    openOnly('menu'),
    openOnly('question'),
    openOnly('question', 'paywall'),
    openOnly('question'),
  ];

  expect(steps).toEqual(
    Platform.OS === 'ios'
      ? ['menu', 'question', 'paywall', 'question'].map((title) => [[], [title]])
      : [['menu'], ['question'], ['question', 'paywall'], ['question']].map((open) => [open, open]),
  );
});
