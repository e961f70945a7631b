import { render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import '@/i18n';
import { devCardToken } from '../../dev/functions/documents';
import { cardSheet, CardSheetHost } from '../../dev/standIns/cardSheet';
import { press, settle } from './support/app';

jest.useFakeTimers();

async function presentCardSheet() {
  const onToken = jest.fn();
  render(<CardSheetHost />);
  await settle(() => void cardSheet.present().then(onToken));
  return onToken;
}

it('resolves to the token of the chosen card', async () => {
  const onToken = await presentCardSheet();
  await press(/^Visa 4242/);
  expect(onToken).toHaveBeenCalledWith(devCardToken('Visa', '4242'));
});

if (Platform.OS === 'ios') {
  it('uses no Modal, which iOS would refuse while the app has one open', async () => {
    await presentCardSheet();
    expect(screen.getByText('Add a test card')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });
}
