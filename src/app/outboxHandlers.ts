import { favouriteOutboxHandlers } from '@/modules/favourites';
import type { OutboxHandlers } from '@/services/outbox';

export const outboxHandlers: OutboxHandlers = { ...favouriteOutboxHandlers };
