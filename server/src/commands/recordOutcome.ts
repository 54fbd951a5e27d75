import {isRequestOpen} from '@saakh/core';
import {and, eq, sql} from 'drizzle-orm';

import {HOUR, inSeconds} from '../clock';
import {arg, prepared} from '../database/prepared';
import type {Deps} from '../deps';
import {type CommandRow, commands, isConfirming} from './tables';
import {commandNotice} from './wording';
import {EVENT_RECORDED, eventOf} from '../operations/events';
import type {CommandRecord} from '../ports/cardCommands';

/** The card system's record, or, with no version, our own finding that the command never arrived. */
export type Outcome = Omit<CommandRecord, 'commandId' | 'version'> & {version: number | null};

const isThis = eq(commands.id, arg('id'));
const reread = prepared('command_by_id', db => db.select().from(commands).where(isThis));
const replaceIfUnchanged = prepared('record_outcome', db =>
  db
    .update(commands)
    .set({
      bankVersion: arg('bankVersion'),
      status: arg('status'),
      rejection: arg('rejection'),
      promisedBy: arg('promisedBy'),
      timeline: arg('timeline'),
      nextReadAt: arg('nextReadAt'),
    })
    .where(and(isThis, eq(commands.status, arg('statusWas')), sql`${commands.bankVersion} is not distinct from ${arg('versionWas')}`))
    .returning({EVENT_RECORDED}),
);

const isNews = (command: CommandRow, {version}: Outcome): boolean =>
  version === null ? isConfirming(command) : version > (command.bankVersion ?? -1);

/** Stores an outcome that is newer than the one held, and tells the holder once, however many readers bring the same news. */
export const recordOutcome = async (
  deps: Deps,
  before: CommandRow,
  outcome: Outcome,
  {holderIsWaiting = false}: {holderIsWaiting?: boolean} = {},
): Promise<CommandRow> => {
  if (!isNews(before, outcome)) return before;
  const {version, status, rejection, promisedBy, timeline} = outcome;
  const after = {
    ...before,
    bankVersion: version,
    status,
    rejection,
    promisedBy,
    timeline,
    nextReadAt: isRequestOpen(status) ? inSeconds(HOUR) : null,
  };
  const isMilestone = isConfirming(before) || (status !== before.status && !isRequestOpen(status));
  const isRefusedOnScreen = holderIsWaiting && status === 'rejected';

  const {event} = eventOf(`${after.type}_${status}`, after, isMilestone && !isRefusedOnScreen ? commandNotice(after) : undefined);
  const was = {statusWas: before.status, versionWas: before.bankVersion};
  const replaced = await replaceIfUnchanged(deps.db, {...after, ...was, event, timeline: JSON.stringify(timeline)});
  const [overtakenBy] = replaced.length > 0 ? [] : await reread(deps.db, before);
  return overtakenBy ? recordOutcome(deps, overtakenBy, outcome, {holderIsWaiting}) : after;
};
