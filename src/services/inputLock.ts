import { create } from 'zustand';

const useInputLock = create<{ holders: symbol[] }>(() => ({ holders: [] }));

/** Disables every control until the returned function is first called. */
export function acquireInputLock(): () => void {
  const holder = Symbol();
  useInputLock.setState(({ holders }) => ({ holders: [...holders, holder] }));
  return () =>
    useInputLock.setState(({ holders }) => ({
      holders: holders.filter(other => other !== holder),
    }));
}

/** For an event that arrives before the controls have rendered as disabled. */
export function isInputLocked(): boolean {
  return useInputLock.getState().holders.length > 0;
}

export function useIsInputLocked(): boolean {
  return useInputLock(({ holders }) => holders.length > 0);
}
