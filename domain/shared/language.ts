import { z } from 'zod';

export const languageSchema = z.enum(['nb', 'en']);
export type Language = z.infer<typeof languageSchema>;
