import type {PaymentMethod} from '@saakh/core';
import type {PayerBank} from '@saakh/core/api';
import type {Gateway, GatewayOrder} from '@saakh/server/ports/gateway';

export type Order = GatewayOrder & {method: PaymentMethod; bankCode: string | null; returnUrl: string; expiresAt: string};

/** By Saakh's reference. */
export type Orders = Record<string, Order>;

export const PAYER_BANKS: PayerBank[] = Object.entries({
  UTIB: 'Axis Bank',
  BARB: 'Bank of Baroda',
  CNRB: 'Canara Bank',
  FDRL: 'Federal Bank',
  HDFC: 'HDFC Bank',
  ICIC: 'ICICI Bank',
  IDIB: 'Indian Bank',
  KKBK: 'Kotak Mahindra Bank',
  PUNB: 'Punjab National Bank',
  SBIN: 'State Bank of India',
  UBIN: 'Union Bank of India',
}).map(([code, name]) => ({code, name}));

export const describeOrder = ({reference, gatewayRef, amount, status, capturedAt, expiresAt}: Order): GatewayOrder => ({
  reference,
  gatewayRef,
  amount,
  capturedAt,
  status: status === 'created' && Date.now() > Date.parse(expiresAt) ? 'expired' : status,
});

/** Success is final. Anything else can still become it. */
export const moveOrder = (order: Order, status: Order['status']): GatewayOrder => {
  if (order.status !== 'success') Object.assign(order, {status, capturedAt: status === 'success' ? new Date().toISOString() : null});
  return describeOrder(order);
};

export const standInGateway = (orders: Orders, pageUrl: (reference: string) => string): Gateway => ({
  listBanks: async () => ({banks: PAYER_BANKS}),
  createOrder: async input => {
    const order = (orders[input.reference] ??= {
      ...input,
      gatewayRef: `order_${input.reference.slice(-12).toLowerCase()}`,
      status: 'created',
      capturedAt: null,
    });
    return {order: describeOrder(order), pageUrl: pageUrl(order.reference)};
  },
  findOrder: async ({reference}) => ({order: orders[reference] ? describeOrder(orders[reference]) : null}),
  cancelOrder: async ({reference}) => {
    const order = orders[reference];
    return {order: order ? moveOrder(order, describeOrder(order).status === 'created' ? 'cancelled' : order.status) : null};
  },
});
