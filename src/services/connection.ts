import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';
import { useConnection } from './connectionStore';
import type { FirebaseClient } from './firebase';
import type { Unsubscribe } from './listen';

/** Tells the app, the query cache and Firestore when the network and the app's focus come and go. */
export function followConnection({ db }: FirebaseClient): Unsubscribe {
  // NetInfo's own reachability test would poll a third party.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetwork = NetInfo.addEventListener(({ isConnected }) => {
    onlineManager.setOnline(isConnected !== false);
  });
  const stopOnline = onlineManager.subscribe(online => {
    useConnection.setState({ online });
    // Left alone, Firestore waits out a back-off of up to a minute.
    if (online) void disableNetwork(db).then(() => enableNetwork(db));
  });
  useConnection.setState({ online: onlineManager.isOnline() });
  const focus = AppState.addEventListener('change', state =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    stopNetwork();
    stopOnline();
    focus.remove();
  };
}
