import {z} from 'zod';

import type {Operations, Port} from './port';

export const mailOperations = {
  send: {summary: 'Send a plain-text e-mail', input: z.object({to: z.email(), subject: z.string(), text: z.string()}), output: z.void()},
} satisfies Operations;

export type Mail = Port<typeof mailOperations>;
