import type { Subject } from '../core/subject';

export const accounts: Subject = { commands: {}, jobs: {} };
