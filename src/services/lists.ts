import { create } from 'zustand';

export type ListName = 'favourites' | 'cards' | 'trips';

interface Lists {
  unheard: Partial<Record<ListName, boolean>>;
  /** Raised to start the listeners over at once. */
  attempt: number;
}

/** How the listeners on the user's own lists are doing. */
export const useLists = create<Lists>(() => ({ unheard: {}, attempt: 0 }));

export function reportLink(list: ListName): (live: boolean) => void {
  return live => useLists.setState(({ unheard }) => ({ unheard: { ...unheard, [list]: !live } }));
}

export function retryLists(): void {
  useLists.setState(({ attempt }) => ({ unheard: {}, attempt: attempt + 1 }));
}
