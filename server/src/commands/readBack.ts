import {isRequestOpen} from '@saakh/core';
import {and, eq, isNotNull, lte} from 'drizzle-orm';

import {HOUR, inSeconds, secondsAfter} from '../clock';
import type {Deps} from '../deps';
import {type Outcome, recordOutcome} from './recordOutcome';
import {type CommandRow, commands, isConfirming} from './tables';
import {forEach, SWEEP_SIZE} from '../jobs/forEach';
import {PAGE_LIMIT} from '../ports/cardSystem';

/** How far the card system's clock may be behind ours. */
const CLOCK_SLACK_SECONDS = 15;

const neverArrived = (): Outcome => ({
  version: null,
  status: 'rejected',
  rejection: {code: 'not_delivered', note: null},
  promisedBy: null,
  timeline: [{status: 'rejected', at: new Date().toISOString(), note: null}],
});

/** The commands, with the open ones brought up to date from the card system. */
export const readBack = async (deps: Deps, stored: CommandRow[]): Promise<CommandRow[]> => {
  const open = stored.filter(command => isRequestOpen(command.status)).slice(0, PAGE_LIMIT);
  if (open.length === 0) return stored;
  const askedAt = new Date();
  const {records} = await deps.cardSystem.findCommands({commands: open.map(({accountId, id}) => ({accountId, commandId: id}))});

  return Promise.all(
    stored.map(command => {
      const record = records.find(({commandId}) => commandId === command.id);
      if (record) return recordOutcome(deps, command, record);
      const isOverdue = open.includes(command) && askedAt > secondsAfter(command.deadline, CLOCK_SLACK_SECONDS);
      return isOverdue ? recordOutcome(deps, command, neverArrived()) : command;
    }),
  );
};

const followUp = async (deps: Deps, command: CommandRow): Promise<void> => {
  const nextReadAt = inSeconds(isConfirming(command) ? 0 : HOUR);
  await deps.db
    .update(commands)
    .set({nextReadAt})
    .where(and(eq(commands.id, command.id), isNotNull(commands.nextReadAt)));
  await readBack(deps, [command]);
};

/** Resolves unknown outcomes each minute, and looks hourly for what staff have done, whether or not the holder opens the app. */
export const sweepCommands = async (deps: Deps): Promise<void> => {
  const due = await deps.db.select().from(commands).where(lte(commands.nextReadAt, new Date())).orderBy(commands.nextReadAt).limit(SWEEP_SIZE);
  await forEach(deps, due, followUp);
};
