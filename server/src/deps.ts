import type {Logger} from 'pino';

import type {Database} from './database/connection';
import type {Metrics} from './operations/metrics';
import type {CardSystem} from './ports/cardSystem';
import type {Gateway} from './ports/gateway';
import type {Mail} from './ports/mail';
import type {Sms} from './ports/sms';
import type {AppSettings} from './settings';
import type {Printer} from './statements/printer';

export type Deps = {
  settings: AppSettings;
  db: Database;
  cardSystem: CardSystem;
  gateway: Gateway;
  sms: Sms;
  mail: Mail;
  printer: Printer;
  log: Logger;
  metrics: Metrics;
};

/** Whoever calls a public route. */
export type Visitor = {address: string; token: string | undefined};

export type Owner = {cardholderId: string};

export type Session = Owner & {userId: string; tokenHash: string; passwordVersion: number; address: string; expiresAt: Date};
