import {type CardSystem, cardSystemOperations} from '@saakh/server/ports/cardSystem';
import {type Gateway, gatewayOperations, type GatewayOrder, SIGNATURE_HEADER, signWebhook, WEBHOOK_PATH} from '@saakh/server/ports/gateway';
import {type Sms, smsOperations} from '@saakh/server/ports/sms';
import {Hono} from 'hono';

import {standInCardSystem} from '../bank/cardSystem';
import {type Bank, known, newBank} from '../bank/state';
import {moveOrder, type Orders, standInGateway} from '../gateway/orders';
import {paymentPage} from '../gateway/paymentPage';
import {type Place, serve} from '../serve';
import {OUTSIDE_TOKEN, WEBHOOK_SECRET} from '../settings';
import {httpFace} from './httpFace';
import {type Message, startMailServer} from './mailServer';
import {type Troubles, withTroubles} from './troubles';

/** Everything that the outside world remembers. */
export type World = {bank: Bank; orders: Orders; inbox: Message[]};

export const newWorld = (): World => ({bank: newBank(), orders: {}, inbox: []});

export type StandIns = World & {
  ports: {cardSystem: CardSystem; gateway: Gateway; sms: Sms};
  troubles: Troubles;
  /** Serves the payment page, and the ports over HTTP. */
  url: string;
  smtpUrl: string;
  /** What the gateway does with an order's news. Until this is set, it tells nobody. */
  announce: (order: GatewayOrder) => Promise<unknown>;
  /** The payer's bank decides, and the gateway announces it. */
  settle: (reference: string, status: GatewayOrder['status']) => Promise<unknown>;
  close: () => Promise<void>;
};

export const sendWebhook = (apiUrl: string, order: GatewayOrder, secret: string = WEBHOOK_SECRET): Promise<Response> => {
  const body = JSON.stringify(order);
  return fetch(apiUrl + WEBHOOK_PATH, {
    method: 'POST',
    body,
    headers: {'content-type': 'application/json', [SIGNATURE_HEADER]: signWebhook(secret, body)},
  });
};

/** Without `opensPost`, PINs are taken without being decrypted, and mail without being parsed. */
type Options = {world?: World; place?: Place; onMessage?: (message: Message) => void; opensPost?: boolean};

export const startStandIns = async ({world = newWorld(), place, onMessage, opensPost = true}: Options = {}): Promise<StandIns> => {
  const troubles: Troubles = {};
  const receive = (arriving: Omit<Message, 'at'>): Record<string, never> => {
    const message = {...arriving, at: new Date().toISOString()};
    world.inbox.push(message);
    onMessage?.(message);
    return {};
  };
  const gateway = standInGateway(world.orders, reference => `${standIns.url}/pay/${reference}`);
  const ports = {
    cardSystem: withTroubles(troubles, 'cardSystem', cardSystemOperations, standInCardSystem(world.bank, opensPost)),
    gateway: withTroubles(troubles, 'gateway', gatewayOperations, gateway),
    sms: withTroubles(troubles, 'sms', smsOperations, {send: async sms => receive({channel: 'sms', ...sms})}),
  };
  const settle: StandIns['settle'] = (reference, status) =>
    standIns.announce(moveOrder(known(world.orders[reference]), status)).catch(() => undefined);

  const app = new Hono()
    .route('/pay', paymentPage(world.orders, settle))
    .route('/card-system', httpFace(cardSystemOperations, ports.cardSystem, OUTSIDE_TOKEN))
    .route('/gateway', httpFace(gatewayOperations, ports.gateway, OUTSIDE_TOKEN))
    .route('/sms', httpFace(smsOperations, ports.sms, OUTSIDE_TOKEN));
  const [web, mail] = await Promise.all([serve(() => app, place), startMailServer(troubles, receive, opensPost)]);

  const close = async (): Promise<void> => void (await Promise.all([web.close(), mail.close()]));
  const standIns: StandIns = {...world, ports, troubles, settle, close, url: web.url, smtpUrl: mail.url, announce: async () => undefined};
  return standIns;
};
