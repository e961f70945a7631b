import { create } from 'zustand';

interface Connection {
  /** The device has a network, and that network is not known to pass no data. */
  online: boolean;
  /** The standing listener hears the server. */
  listening: boolean;
}

export const useConnection = create<Connection>(() => ({ online: true, listening: true }));

export function useOnline(): boolean {
  return useConnection(state => state.online);
}
