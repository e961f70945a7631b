import { getApps, initializeApp } from 'firebase/app';
import {
  collection,
  connectFirestoreEmulator,
  doc,
  getDocFromServer,
  getDocsFromServer,
  getFirestore,
  increment,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  where,
  type Firestore,
  type Unsubscribe,
} from 'firebase/firestore';
import { FIREBASE_OPTIONS, HOST, PORTS } from './emulator/ports';
import {
  DEV_CLOCK,
  DEV_PAYMENT_CALLS,
  DEV_PAYMENT_PLAN,
  DEV_PUSHES,
  type DevPush,
  type PaymentCall,
  type PaymentPlan,
} from './functions/documents';

/** Steers and watches the server's stand-ins, from Node, a browser or a phone. */
export interface Controls {
  /** How far the server's clock is ahead of real time. */
  clockOffset(): Promise<number>;
  advanceClock(ms: number): Promise<void>;
  resetClock(): Promise<void>;
  onClock(listener: (offsetMs: number) => void): Unsubscribe;
  /** Replaces the outcomes of the coming payment calls. An empty plan approves them all. */
  planPayments(plan: PaymentPlan): Promise<void>;
  onPaymentPlan(listener: (plan: PaymentPlan) => void): Unsubscribe;
  /** Oldest first. */
  paymentCalls(): Promise<PaymentCall[]>;
  /** Reports each push sent from now on. */
  onPush(listener: (push: DevPush) => void): Unsubscribe;
}

const APP_NAME = 'dev-controls';

/** The emulator lets the token `owner` past the rules, so they need no exception for dev. */
function databaseAsOwner(host: string): Firestore {
  const running = getApps().find(app => app.name === APP_NAME);
  if (running) return getFirestore(running);
  const db = getFirestore(initializeApp(FIREBASE_OPTIONS, APP_NAME));
  connectFirestoreEmulator(db, host, PORTS.firestore, { mockUserToken: 'owner' });
  return db;
}

export function connectControls(host: string = HOST): Controls {
  const db = databaseAsOwner(host);
  const clock = doc(db, DEV_CLOCK);
  const paymentPlan = doc(db, DEV_PAYMENT_PLAN);

  return {
    clockOffset: async () => (await getDocFromServer(clock)).get('offsetMs') ?? 0,
    advanceClock: ms => setDoc(clock, { offsetMs: increment(ms) }, { merge: true }),
    resetClock: () => setDoc(clock, { offsetMs: 0 }),
    onClock: listener => onSnapshot(clock, snapshot => listener(snapshot.get('offsetMs') ?? 0)),
    planPayments: plan => setDoc(paymentPlan, plan),
    onPaymentPlan: listener => onSnapshot(paymentPlan, snapshot => listener(snapshot.data() ?? {})),
    async paymentCalls() {
      const calls = query(collection(db, DEV_PAYMENT_CALLS), orderBy('at'));
      return (await getDocsFromServer(calls)).docs.map(call => call.data() as PaymentCall);
    },
    onPush: listener =>
      onSnapshot(query(collection(db, DEV_PUSHES), where('at', '>=', Date.now())), snapshot => {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'added') listener(change.doc.data() as DevPush);
        }
      }),
  };
}
