import {setTimeout as sleep} from 'node:timers/promises';

import {type Operations, type Port, portOf} from '@saakh/server/ports/port';

/** `lose_reply` acts and then fails. `garble` acts and then answers nonsense. */
export const TROUBLES = ['slow', 'down', 'hang', 'lose_reply', 'garble'] as const;
export type Trouble = (typeof TROUBLES)[number];

export type SystemName = 'cardSystem' | 'gateway' | 'sms';

/** What is wrong with each system now: the same for every call, or decided call by call. */
export type Troubles = Partial<Record<SystemName, Trouble | ((operation: string) => Trouble | undefined)>> & {mail?: 'down'};

const SLOW_MS = 3000;
const HANG_MS = 30_000;

export const withTroubles = <Table extends Operations>(troubles: Troubles, system: SystemName, operations: Table, port: Port<Table>): Port<Table> =>
  portOf(operations, operation => async input => {
    const present = troubles[system];
    const trouble = typeof present === 'function' ? present(operation) : present;
    if (trouble === 'slow' || trouble === 'hang') await sleep(trouble === 'slow' ? SLOW_MS : HANG_MS, undefined, {ref: false});
    if (trouble === 'down' || trouble === 'hang') throw new Error(`${system} is down`);
    const reply = await port[operation](input);
    if (trouble === 'lose_reply') throw new Error(`${system} lost its reply`);
    return trouble === 'garble' ? '<html>Bad gateway</html>' : reply;
  });
