import type {ErrorCode} from '@saakh/core';
import type {CodeIntent, Confirmation} from '@saakh/core/api';
import {and, eq} from 'drizzle-orm';

import {withCode} from '../codes/withCode';
import type {Queryable} from '../database/connection';
import {arg, prepared, wholeRow} from '../database/prepared';
import type {Deps, Session} from '../deps';
import {EVENT_RECORDED, eventOf} from '../operations/events';
import {Refusal} from '../refusal';
import {readBack} from './readBack';
import {type CommandRow, commands, isStillOpen} from './tables';

export type CodeCheck = {confirmation: Confirmation; intent: CodeIntent};

/** What it means when a unique index turns a command away. */
const CLASHES: Partial<Record<CommandRow['type'], ErrorCode>> = {emi: 'already_converted', dispute: 'dispute_open', replacement: 'replacement_open'};

const insertCommand = prepared('insert_command', db =>
  db.insert(commands).values(wholeRow(commands)).onConflictDoNothing().returning({EVENT_RECORDED}),
);
const openOfType = prepared('open_commands_of_type', db =>
  db
    .select()
    .from(commands)
    .where(and(eq(commands.accountId, arg('accountId')), eq(commands.type, arg('type')), isStillOpen)),
);

/** Spends the code and stores the command together, or does neither. */
export const storeIntent = async (deps: Deps, {cardholderId, address}: Session, command: CommandRow, code: CodeCheck | undefined): Promise<void> => {
  const clash = CLASHES[command.type];
  const insert = async (tx: Queryable): Promise<void> => {
    const inserted = await insertCommand(tx, {...command, ...eventOf(`${command.type}_asked`, {...command, address})});
    if (inserted.length === 0) throw new Refusal(clash ?? 'key_reused');
  };
  const store = (): Promise<void> =>
    code ? withCode(deps, code.confirmation, {...code.intent, cardholderId, cardId: command.cardId}, insert) : insert(deps.db);

  await store().catch(async (error: unknown) => {
    if (!(error instanceof Refusal) || error.code !== clash) throw error;
    // Staff may have closed the one in the way since we last looked.
    await readBack(deps, await openOfType(deps.db, command));
    await store();
  });
};
