import type { Subject } from '../core/subject';

export const rentals: Subject = { commands: {}, jobs: {} };
