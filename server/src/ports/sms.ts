import {fields} from '@saakh/core/api';
import {z} from 'zod';

import type {Operations, Port} from './port';

export const smsOperations = {
  send: {summary: 'Send a text message', input: z.object({to: z.e164(), text: fields.text(1000)}), output: fields.nothing},
} satisfies Operations;

export type Sms = Port<typeof smsOperations>;
