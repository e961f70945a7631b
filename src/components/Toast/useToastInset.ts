import { create } from 'zustand';

/** The height at the top of the screen that toasts must not cover. */
export const useToastInset = create(() => ({ top: 0 }));
