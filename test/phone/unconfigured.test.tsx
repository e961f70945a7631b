import { screen } from '@testing-library/react-native';
import { getApps } from 'firebase/app';
import { install } from './support/app';
import { settings } from './support/samples';

jest.useFakeTimers();

it('names each missing or malformed setting, and connects to nothing', async () => {
  const open = install({
    ...settings,
    FIREBASE_API_KEY: ' ',
    OPERATOR_EMAIL: 'nobody',
    TERMS_URL: 'fjordvei.test/terms',
  });
  await open();

  expect(screen.getByText('FIREBASE_API_KEY is missing')).toBeOnTheScreen();
  expect(screen.getByText('OPERATOR_EMAIL is malformed')).toBeOnTheScreen();
  expect(screen.getByText('TERMS_URL is malformed')).toBeOnTheScreen();
  expect(getApps()).toEqual([]);
});
