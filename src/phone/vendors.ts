import type { AppServices } from '@/services/services';

/**
 * The one place where the app's half of a card vendor and a push vendor plugs in. Without a card
 * sheet the app says that payments are not set up. Without push, events show in the app.
 */
export const vendors: Pick<AppServices, 'cardSheet' | 'push'> = { cardSheet: null, push: null };
