import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import type { CommandInput, CommandName, CommandResult } from '@domain/commands';
import { call } from '@/services/commands';
import type { FirebaseClient } from '@/services/firebase';
import { connectToEmulators } from './client';

/** A user at work from Node, through the same commands and rules as the app. */
export interface Session {
  firebase: FirebaseClient;
  call<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
  ): Promise<CommandResult<Name>>;
  close(): Promise<void>;
}

export async function openSession(login: { email: string; password: string }): Promise<Session> {
  const firebase = connectToEmulators({ name: randomUUID(), persistence: inMemoryPersistence });
  await signInWithEmailAndPassword(firebase.auth, login.email, login.password);
  return {
    firebase,
    call: (name, input) => call(firebase, name, input),
    close: () => deleteApp(firebase.auth.app),
  };
}
