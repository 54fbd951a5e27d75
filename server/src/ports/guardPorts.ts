import type {ErrorCode} from '@saakh/core';
import pTimeout, {TimeoutError} from 'p-timeout';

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

/**
 * The deps for one request, or one piece of background work. Its outside calls share a deadline, their replies are checked,
 * and whatever goes wrong becomes that system's refusal.
 */
export const guardPorts = (deps: Deps, requestId?: string): Deps => {
  const deadline = performance.now() + ALL_CALLS_MS;

  const guard = <Table extends Operations>(system: string, operations: Table, port: Port<Table>, refusal: ErrorCode): Port<Table> =>
    portOf(operations, (operation, {output}) => async input => {
      try {
        const milliseconds = Math.min(deps.settings.OUTSIDE_TIMEOUT_MS, Math.floor(deadline - performance.now()));
        if (milliseconds <= 0) throw new TimeoutError();
        return output.parse(await pTimeout(port[operation](input), {milliseconds}));
      } catch (error) {
        deps.log.warn({requestId, system, operation, error: describeError(error)}, 'outside call failed');
        deps.metrics.outsideFailures.inc({system, operation});
        throw new Refusal(refusal);
      }
    });

  return {
    ...deps,
    cardSystem: guard('card_system', cardSystemOperations, deps.cardSystem, 'bank_unavailable'),
    gateway: guard('gateway', gatewayOperations, deps.gateway, 'gateway_unavailable'),
    sms: guard('sms', smsOperations, deps.sms, 'code_not_sent'),
    mail: guard('mail', mailOperations, deps.mail, 'busy'),
  };
};
