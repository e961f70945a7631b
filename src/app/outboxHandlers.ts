import { driverOutboxHandlers } from '@/modules/driver';
import { favouriteOutboxHandlers } from '@/modules/favourites';
import { hostOutboxHandlers } from '@/modules/host';
import type { OutboxHandlers } from '@/services/outbox';

export const outboxHandlers: OutboxHandlers = {
  ...driverOutboxHandlers,
  ...favouriteOutboxHandlers,
  ...hostOutboxHandlers,
};
