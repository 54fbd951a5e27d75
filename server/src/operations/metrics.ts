import type {SQL} from 'drizzle-orm';
import {count, min} from 'drizzle-orm';
import type {AnyPgColumn} from 'drizzle-orm/pg-core';
import {Counter, Gauge, Histogram, Registry} from 'prom-client';

import {secondsSince} from '../clock';
import {commands, isUnresolved} from '../commands/tables';
import type {Database} from '../database/connection';
import {isOpen, isUncredited, payments} from '../payments/tables';

export type Tally = {inc: (labels: Record<string, string>) => void};

export type Metrics = {
  registry: Registry;
  requests: Histogram<'route' | 'status'>;
  shed: Counter;
  outsideFailures: Tally;
  gatewayMismatches: Tally;
  report: () => Promise<string>;
};

type Backlog = {kind: string; since: AnyPgColumn<{data: Date}>; where: SQL};

const BACKLOGS: Backlog[] = [
  {kind: 'uncredited_payments', since: payments.settledAt, where: isUncredited},
  {kind: 'open_payments', since: payments.createdAt, where: isOpen},
  {kind: 'unresolved_commands', since: commands.createdAt, where: isUnresolved},
];

export const createMetrics = (db: Database): Metrics => {
  const registry = new Registry();
  const named = (name: string, help: string): {name: string; help: string; registers: Registry[]} => ({
    name: `saakh_${name}`,
    help,
    registers: [registry],
  });
  const waiting = new Gauge({...named('backlog', 'Unfinished work, across all instances'), labelNames: ['kind']});
  const oldest = new Gauge({...named('backlog_oldest_seconds', 'Age of the oldest unfinished work'), labelNames: ['kind']});

  const measure = async ({kind, since, where}: Backlog): Promise<void> => {
    waiting.remove({kind});
    oldest.remove({kind});
    const [row] = await db
      .select({size: count(), since: min(since)})
      .from(since.table)
      .where(where);
    waiting.set({kind}, row?.size ?? 0);
    oldest.set({kind}, row?.since ? secondsSince(row.since) : 0);
  };

  return {
    registry,
    requests: new Histogram({...named('request_seconds', 'Time to answer'), labelNames: ['route', 'status'], buckets: [0.01, 0.05, 0.25, 1, 5, 15]}),
    shed: new Counter(named('shed_requests_total', 'Requests turned away under load')),
    outsideFailures: new Counter({
      ...named('outside_failures_total', 'Calls that failed, timed out or were answered wrongly'),
      labelNames: ['system', 'operation'],
    }),
    gatewayMismatches: new Counter(named('gateway_mismatches_total', "Gateway answers whose amount or reference was not the payment's")),
    // With the database down the backlogs go missing, and the rest is still reported.
    report: () => Promise.allSettled(BACKLOGS.map(measure)).then(() => registry.metrics()),
  };
};
