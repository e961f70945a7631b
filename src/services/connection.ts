import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { SECOND } from '@domain/shared/time';
import { useConnection } from './connectionStore';
import type { FirebaseClient } from './firebase';
import type { Unsubscribe } from './listen';

/** A network over which the server has not been heard for this long counts as none. */
export const STALL_TIMEOUT_MS = 10 * SECOND;

/** Tells the app, the query cache and Firestore when the network and the app's focus come and go. */
export function subscribeToConnection({ db }: FirebaseClient): Unsubscribe {
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let wasInBackground = false;

  /** Left alone, Firestore waits out a back-off of up to a minute, or keeps a dead stream. */
  function reconnectFirestore(): void {
    void disableNetwork(db).then(() => enableNetwork(db));
  }

  function updateOnline(): void {
    clearTimeout(stallTimer);
    useConnection.setState({ online: onlineManager.isOnline() });
    if (useConnection.getState().listening) return;
    stallTimer = setTimeout(() => useConnection.setState({ online: false }), STALL_TIMEOUT_MS);
  }

  // NetInfo's own reachability test would poll a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribers = [
    NetInfo.addEventListener(({ isConnected }) => onlineManager.setOnline(isConnected !== false)),
    onlineManager.subscribe(hasNetwork => {
      updateOnline();
      if (hasNetwork) reconnectFirestore();
    }),
    useConnection.subscribe((state, previous) => {
      if (state.listening !== previous.listening) updateOnline();
    }),
  ];
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'background') wasInBackground = true;
    if (state === 'active' && wasInBackground) {
      wasInBackground = false;
      reconnectFirestore();
    }
  });
  updateOnline();

  return () => {
    clearTimeout(stallTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
    appState.remove();
  };
}
