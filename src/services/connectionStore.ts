import { create } from 'zustand';

interface Connection {
  /** The device has a network. */
  online: boolean;
  /** The standing listener hears the server. */
  listening: boolean;
}

export const useConnection = create<Connection>(() => ({ online: true, listening: true }));

export function useOnline(): boolean {
  return useConnection(state => state.online);
}
