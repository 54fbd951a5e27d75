import {timingSafeEqual} from 'node:crypto';

import {Hono} from 'hono';

import {invalidRequest} from '../http/errors';
import type {AppEnv} from '../http/handlers';
import {gatewayOrder, SIGNATURE_HEADER, signWebhook, WEBHOOK_PATH} from '../ports/gateway';
import {ifUnavailable, Refusal} from '../refusal';
import {RETURN_PATH} from './checkOut';
import {findByReference} from './paymentStore';
import {RETURN_PAGE, RETURN_PAGE_POLICY} from './returnPage';
import {enquire, settle} from './settle';

const isSigned = (secrets: string[], body: Uint8Array, signature = ''): boolean =>
  /^[0-9a-f]{64}$/i.test(signature) &&
  secrets.some(secret => timingSafeEqual(Buffer.from(signWebhook(secret, body), 'hex'), Buffer.from(signature, 'hex')));

/** The two addresses that the gateway knows. */
export const gatewayRoutes = new Hono<AppEnv>()
  .post(WEBHOOK_PATH, async c => {
    const deps = c.get('deps');
    const body = new Uint8Array(await c.req.arrayBuffer());
    if (!isSigned(deps.settings.GATEWAY_WEBHOOK_SECRETS, body, c.req.header(SIGNATURE_HEADER))) throw new Refusal('bad_signature');
    const order = gatewayOrder.safeParse(await c.req.json().catch(() => undefined));
    if (!order.success) throw invalidRequest(order.error);
    const payment = await findByReference(deps.db, order.data.reference);
    // An unknown or mismatched order is acknowledged too, since sending it again would change nothing.
    if (payment) await settle(deps, payment, order.data).catch(ifUnavailable);
    return c.json({});
  })
  // Whatever the payer's browser brings back is ignored. Its return only prompts an enquiry.
  .on(['GET', 'POST'], `${RETURN_PATH}/:reference{[A-Z0-9-]+}`, async c => {
    const payment = await findByReference(c.get('deps').db, c.req.param('reference'));
    if (payment) await enquire(c.get('deps'), payment).catch(ifUnavailable);
    return c.html(RETURN_PAGE, 200, {'content-security-policy': RETURN_PAGE_POLICY});
  });
