import {isRequestOpen} from '@saakh/core';
import {eq, sql} from 'drizzle-orm';

import {HOUR, inSeconds} from '../clock';
import {given} from '../database/given';
import {arg, prepared} from '../database/prepared';
import type {Deps} from '../deps';
import {type CommandRow, commands, isConfirming} from './tables';
import {commandNotice} from './wording';
import {auditedUpdate, eventOf} from '../operations/events';
import type {CommandRecord} from '../ports/cardCommands';

/** The card system's record, or, with no version, our own finding that the command never arrived. */
export type Outcome = Omit<CommandRecord, 'commandId' | 'version'> & {version: number | null};

const {id, bankVersion, status, rejection, promisedBy, timeline, nextReadAt} = commands;
const PROGRESS = {bankVersion, status, rejection, promisedBy, timeline, nextReadAt};

const reread = prepared('command_by_id', db =>
  db
    .select()
    .from(commands)
    .where(eq(id, arg('id'))),
);
const replaceIfUnchanged = auditedUpdate(
  'record_outcomes',
  commands,
  PROGRESS,
  sql`${status} = ${given('statusWas')} and ${bankVersion} is not distinct from ${given('versionWas')}`,
  {statusWas: status, versionWas: bankVersion},
);

const withOutcome = (command: CommandRow, outcome: Outcome): CommandRow => ({
  ...command,
  bankVersion: outcome.version,
  status: outcome.status,
  rejection: outcome.rejection,
  promisedBy: outcome.promisedBy,
  timeline: outcome.timeline,
  nextReadAt: isRequestOpen(outcome.status) ? inSeconds(HOUR) : null,
});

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
  const after = withOutcome(before, outcome);
  const isMilestone = isConfirming(before) || (after.status !== before.status && !isRequestOpen(after.status));
  const isRefusedOnScreen = holderIsWaiting && after.status === 'rejected';

  const {event} = eventOf(`${after.type}_${after.status}`, after, isMilestone && !isRefusedOnScreen ? commandNotice(after) : undefined);
  const replaced = await replaceIfUnchanged(deps.db, Object.assign({statusWas: before.status, versionWas: before.bankVersion, event}, after));
  const [overtakenBy] = replaced ? [] : await reread(deps.db, before);
  return overtakenBy ? recordOutcome(deps, overtakenBy, outcome, {holderIsWaiting}) : after;
};
