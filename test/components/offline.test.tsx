import { screen, userEvent } from '@testing-library/react-native';
import { saveCash } from '@wontak/contracts/portfolio';
import { refusal } from '../backend/handle';
import { openApp, letTimePass } from './support/open-app';
import { press } from './support/screen';

test('a waiting edit is counted, and when it is refused the reason stays until closed', async () => {
  const { backend, setConnected } = await openApp('/portfolio');
  await setConnected(false);
  await press('Enter cash');
  await userEvent.paste(screen.getByLabelText('Won'), '5000');
  await press('Save');
  expect(screen.getByText(/^Offline · As of .+\s1 edit waiting$/)).toBeOnTheScreen();

  backend.fail(saveCash, refusal(400, 'invalid', 'Not this much.'));
  await setConnected(true);
  await letTimePass(500);
  expect(screen.getByText('Cash: your edit was undone. Not this much.')).toBeOnTheScreen();
  expect(screen.queryByText(/5,000|edit waiting/)).toBeNull();
  await press('Close');
  expect(screen.queryByText(/undone/)).toBeNull();
});
