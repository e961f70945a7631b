import { enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { STALL_TIMEOUT_MS, subscribeToConnection } from '@/services/connection';
import { useConnection } from '@/services/connectionStore';
import { setAppState } from './support/phone';

jest.mock('firebase/firestore', () => ({
  disableNetwork: async () => {},
  enableNetwork: jest.fn(),
}));
jest.useFakeTimers();

let unsubscribe;
beforeEach(() => {
  enableNetwork.mockClear();
  AppState.addEventListener.mockClear();
  useConnection.setState({ listening: true });
  unsubscribe = subscribeToConnection({});
});
afterEach(() => unsubscribe());

it.each([
  ['background', 1],
  ['inactive', 0],
])('a return from the state %s reconnects Firestore %i times', async (state, expectedCount) => {
  setAppState(state);
  setAppState('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(enableNetwork).toHaveBeenCalledTimes(expectedCount);
});

it('a network that passes no data counts as offline', () => {
  useConnection.setState({ listening: false });
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(useConnection.getState().online).toBe(false);
});

it('a short silence does not count as offline', () => {
  useConnection.setState({ listening: false });
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  expect(useConnection.getState().online).toBe(true);
});

it('the app is online again as soon as the server is heard', () => {
  useConnection.setState({ listening: false });
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  useConnection.setState({ listening: true });
  expect(useConnection.getState().online).toBe(true);
});
