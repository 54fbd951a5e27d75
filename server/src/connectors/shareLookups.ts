import {fields} from '@saakh/core/api';
import DataLoader from 'dataloader';
import {z} from 'zod';

import {type CardSystem, PAGE_LIMIT} from '../ports/cardSystem';

/** A record under a garbled id must fail the lookup, or it would pass for one that the bank never had. */
const hasIds = z.object({records: z.array(z.object({commandId: fields.id}))});

/** Requests that look up commands or the PIN key at the same time share one call. Nothing is kept once it is answered. */
export const shareLookups = (cardSystem: CardSystem): CardSystem => {
  const options = {cache: false, maxBatchSize: PAGE_LIMIT, batchScheduleFn: setImmediate};
  const recordOf = new DataLoader(async (commands: readonly {accountId: string; commandId: string}[]) => {
    const reply = await cardSystem.findCommands({commands: [...commands]});
    hasIds.parse(reply);
    return commands.map(({commandId}) => reply.records.filter(record => record.commandId === commandId).slice(0, 1));
  }, options);
  const pinKey = new DataLoader(async callers => Array(callers.length).fill(await cardSystem.getPinKey({})), options);

  return {
    ...cardSystem,
    findCommands: async ({commands}) => ({records: (await Promise.all(commands.map(command => recordOf.load(command)))).flat()}),
    getPinKey: input => pinKey.load(input),
  };
};
