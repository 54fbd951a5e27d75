import {Hono} from 'hono';
import {csrf} from 'hono/csrf';
import {html, raw} from 'hono/html';
import {ZodError} from 'zod';

import {accountView} from './accountView';
import {ACTIONS, type Desk} from './actions';
import {inbox, overview} from './overview';
import {type Markup, page} from './page';
import {known} from '../bank/state';

/** Redrawn only when it changes, so that a code can be selected and copied. */
const LIVE_INBOX = `<script>
let shown;
setInterval(async () => {
  const latest = await fetch('/inbox').then(reply => reply.text(), () => shown);
  if (latest !== shown) document.querySelector('aside').innerHTML = shown = latest;
}, 1000);
</script>`;

const deskPage = (desk: Desk, content: Markup, said: string | undefined): Markup =>
  page(
    'Bank desk',
    html`<header><a href="/">Bank desk</a> Plays the bank, its staff, the shops and the payment gateway.</header>
      <main>
        <div>${said && html`<p role="status">${said}</p>`} ${content}</div>
        <aside>${inbox(desk)}</aside>
      </main>
      ${raw(LIVE_INBOX)}`,
  );

const perform = async (desk: Desk, form: Record<string, unknown>, accountId = ''): Promise<string> => {
  try {
    return await known(ACTIONS[String(form.action)])(form, {...desk, account: () => known(desk.standIns.bank.accounts[accountId])});
  } catch (error) {
    if (!(error instanceof ZodError)) throw error;
    return `Nothing was done. ${error.issues.map(({path, message}) => `${path.join('.')}: ${message}`).join('; ')}.`;
  }
};

export const bankDesk = (desk: Desk): Hono =>
  new Hono()
    .use(csrf())
    .get('/', c => c.html(deskPage(desk, overview(desk), c.req.query('said'))))
    .get('/inbox', c => c.html(inbox(desk)))
    .get('/accounts/:accountId', c => {
      const {accounts, holders} = desk.standIns.bank;
      const account = accounts[c.req.param('accountId')];
      return account ? c.html(deskPage(desk, accountView(known(holders[account.cardholderId]), account), c.req.query('said'))) : c.notFound();
    })
    .on('POST', ['/', '/accounts/:accountId'], async c => {
      const said = await perform(desk, await c.req.parseBody(), c.req.param('accountId'));
      return c.redirect(`${c.req.path}?${new URLSearchParams({said})}`, 303);
    });
