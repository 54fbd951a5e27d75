import type {ErrorCode} from '@saakh/core';
import type {CodeIntent, Confirmation} from '@saakh/core/api';
import {and, eq, getTableColumns, sql} from 'drizzle-orm';

import {ATTEMPT, attemptOf, returnCode, tryCodes, verdictOn} from '../codes/tryCode';
import {batchedWrite} from '../database/batched';
import {given, givenColumns} from '../database/given';
import {arg, prepared} from '../database/prepared';
import type {Deps, Session} from '../deps';
import {EVENT, eventOf, eventsOf} from '../operations/events';
import {Refusal} from '../refusal';
import {readBack} from './readBack';
import {type CommandRow, commands, isStillOpen} from './tables';

export type CodeCheck = {confirmation: Confirmation; intent: CodeIntent};

/** What it means when a unique index turns a command away. */
const CLASHES: Partial<Record<CommandRow['type'], ErrorCode>> = {emi: 'already_converted', dispute: 'dispute_open', replacement: 'replacement_open'};

const spendAndInsert = batchedWrite('store_intents', 'cardholderId', {...getTableColumns(commands), ...ATTEMPT, ...EVENT}, (db, callers) => {
  const parsedOnce = db.$with('given', {}).as(sql`select * from ${callers}`);
  const intents = sql`given`;
  const tried = db.$with('tried').as(tryCodes(db, intents));
  const isConfirmed = sql`${given('challengeId')} is null or ${given('challengeId')} in (select id from tried where used_at is not null and cardholder_id = ${given('cardholderId')})`;
  const stored = db.$with('stored').as(
    db
      .insert(commands)
      .select(sql`select ${givenColumns(commands)} from ${intents} where ${isConfirmed}`)
      .onConflictDoNothing()
      .returning({id: commands.id}),
  );
  return db
    .with(parsedOnce, tried, stored)
    .select({
      cardholderId: given('cardholderId'),
      tried: {wrongTries: tried.wrongTries, cardholderId: tried.cardholderId, usedAt: tried.usedAt},
      storedId: stored.id,
      recorded: eventsOf(sql`given join stored using (id)`),
    })
    .from(intents)
    .leftJoin(tried, and(eq(tried.id, given('challengeId')), eq(tried.cardholderId, given('cardholderId'))))
    .leftJoin(stored, eq(stored.id, given('id')));
});
const openOfType = prepared('open_commands_of_type', db =>
  db
    .select()
    .from(commands)
    .where(and(eq(commands.accountId, arg('accountId')), eq(commands.type, arg('type')), isStillOpen)),
);

/** False if a unique index turned the command away, which leaves its code good. */
const store = async (deps: Deps, {cardholderId, address}: Session, command: CommandRow, code: CodeCheck | undefined): Promise<boolean> => {
  const attempt = code && attemptOf(deps, code.confirmation, {...code.intent, cardholderId, cardId: command.cardId});
  const asked = eventOf(`${command.type}_asked`, {cardholderId, cardId: command.cardId, reference: command.reference, address});
  const outcome = await spendAndInsert(deps.db, Object.assign(asked, command, attempt));
  if (outcome?.storedId) return true;
  if (attempt) {
    const verdict = await verdictOn(deps.db, attempt, outcome?.tried);
    if (verdict instanceof Refusal) throw verdict;
    await returnCode(deps.db, attempt);
  }
  return false;
};

/** Spends the code and stores the command, in one statement. */
export const storeIntent = async (deps: Deps, session: Session, command: CommandRow, code: CodeCheck | undefined): Promise<void> => {
  if (await store(deps, session, command, code)) return;
  const clash = CLASHES[command.type];
  if (!clash) throw new Refusal('key_reused');
  // Staff may have closed the one in the way since we last looked.
  await readBack(deps, await openOfType(deps.db, command));
  if (!(await store(deps, session, command, code))) throw new Refusal(clash);
};
