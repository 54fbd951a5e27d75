import {formatRupees} from '@saakh/core';
import {Hono} from 'hono';
import {html} from 'hono/html';
import {z} from 'zod';

import {describeOrder, type Order, type Orders, PAYER_BANKS} from './orders';
import {type Markup, page} from '../desk/page';

const isPayable = (order: Order): boolean => ['created', 'pending'].includes(describeOrder(order).status);

const view = (order: Order): Markup =>
  page(
    'Test payment gateway',
    html`<main class="narrow">
      <section>
        <p class="muted">Test payment gateway. No money moves.</p>
        <h1>${formatRupees(order.amount)}</h1>
        <p>${PAYER_BANKS.find(bank => bank.code === order.bankCode)?.name ?? 'Debit card'} · ${order.reference}</p>
        ${
          isPayable(order)
            ? html`<form method="post" class="stack">
                <button name="outcome" value="success" class="main">Succeed</button>
                <button name="outcome" value="failed">Fail</button>
                <button name="outcome" value="pending">Leave pending</button>
              </form>`
            : html`<p>This order is over: ${describeOrder(order).status}. <a href="${order.returnUrl}">Go back</a></p>`
        }
      </section>
    </main>`,
  );

/** Where the payer chooses how the payment goes. */
export const paymentPage = (orders: Orders, settle: (reference: string, status: Order['status']) => Promise<unknown>): Hono =>
  new Hono().on(['GET', 'POST'], '/:reference', async c => {
    const order = orders[c.req.param('reference')];
    if (!order) return c.notFound();
    if (c.req.method === 'GET') return c.html(view(order), 200, {'x-frame-options': 'DENY'});
    const outcome = z.enum(['success', 'failed', 'pending']).parse((await c.req.parseBody()).outcome);
    if (isPayable(order)) void settle(order.reference, outcome);
    return c.redirect(order.returnUrl, 303);
  });
