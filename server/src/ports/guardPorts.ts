import type {ErrorCode} from '@saakh/core';

import type {Deps} from '../deps';
import {describeError} from '../operations/log';
import {Refusal} from '../refusal';
import {cardSystemOperations} from './cardSystem';
import {gatewayOperations} from './gateway';
import {mailOperations} from './mail';
import {type Operations, type Port, portOf} from './port';
import {smsOperations} from './sms';

/** Under the app's own 20 seconds, so that it always hears why. */
const ALL_CALLS_MS = 14_000;

class TimedOut extends Error {}

const within = <Result>(ms: number, call: () => Promise<Result>): Promise<Result> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new TimedOut()), Math.max(0, ms));
    if (ms > 0)
      void call()
        .then(resolve, reject)
        .then(() => clearTimeout(timer));
  });

/**
 * The deps for one request, or one piece of background work. Its outside calls share a deadline, their replies are checked,
 * and whatever goes wrong becomes that system's refusal.
 */
export const guardPorts = ({settings, db, printer, log, metrics, cardSystem, gateway, sms, mail}: Deps, requestId?: string): Deps => {
  const deadline = performance.now() + ALL_CALLS_MS;

  const guard = <Table extends Operations>(system: string, operations: Table, port: Port<Table>, refusal: ErrorCode): Port<Table> =>
    portOf(operations, (operation, {output}) => async input => {
      try {
        return output.parse(await within(Math.min(settings.OUTSIDE_TIMEOUT_MS, deadline - performance.now()), () => port[operation](input)));
      } catch (error) {
        log.warn({requestId, system, operation, error: describeError(error)}, 'outside call failed');
        metrics.outsideFailures.inc({system, operation});
        throw new Refusal(refusal);
      }
    });

  return {
    settings,
    db,
    printer,
    log,
    metrics,
    cardSystem: guard('card_system', cardSystemOperations, cardSystem, 'bank_unavailable'),
    gateway: guard('gateway', gatewayOperations, gateway, 'gateway_unavailable'),
    sms: guard('sms', smsOperations, sms, 'code_not_sent'),
    mail: guard('mail', mailOperations, mail, 'busy'),
  };
};
