import {formatDate, formatRupees, indiaTime} from '@saakh/core';
import {html} from 'hono/html';

import type {Desk} from './actions';
import {button, form, type Markup, section, select, table} from './page';
import {known, newestCard} from '../bank/state';
import {describeOrder} from '../gateway/orders';
import type {Message} from '../outside/mailServer';
import {TROUBLES} from '../outside/troubles';
import {SAMPLE_PASSWORD} from '../samples/cardholders';

const sampleRows = ({standIns: {bank}, samples}: Desk): (string | Markup)[][] =>
  samples.flatMap(({cardholderId, about, userName}) => {
    const {name, birthDate, accountIds} = known(bank.holders[cardholderId]);
    return accountIds.map(accountId => {
      const {number, expiry} = newestCard(known(bank.accounts[accountId]));
      const who = html`<a href="/accounts/${accountId}">${name}</a>
        <div class="muted">${about}</div>`;
      const login = userName ? html`<code>${userName}</code><br /><code>${SAMPLE_PASSWORD}</code>` : '';
      return [who, html`<code>${number}</code>`, formatDate(expiry, 'MM/YY'), formatDate(birthDate, 'DD/MM/YYYY'), login];
    });
  });

const orderRows = ({standIns}: Desk): (string | Markup)[][] =>
  Object.values(standIns.orders)
    .map(describeOrder)
    .slice(-10)
    .reverse()
    .map(({reference, amount, status}) => [
      reference,
      formatRupees(amount),
      status,
      status === 'success' ? '' : form('settleOrder', {reference}, [button('Succeed', 'success'), button('Fail', 'failed')]),
    ]);

export const overview = (desk: Desk): Markup => {
  const {troubles} = desk.standIns;
  const conditions = ['fine', ...TROUBLES];
  const troubleForm = form('setTroubles', {}, [
    select('Card system', 'cardSystem', conditions, troubles.cardSystem),
    select('Gateway', 'gateway', conditions, troubles.gateway),
    select('SMS', 'sms', conditions, troubles.sms),
    select('Mail', 'mail', ['fine', 'down'], troubles.mail),
    button('Save'),
  ]);
  return html`${[
    section('Sample cards', table(['Cardholder', 'Card number', 'Expiry', 'Born', 'Login'], sampleRows(desk))),
    section('Payments at the gateway', table(['Reference', 'Amount', 'Status', 'Settle'], orderRows(desk))),
    section('Make something slow or down', troubleForm),
    section('Due reminders', form('sendReminders', {}, button('Send any that are due'))),
  ]}`;
};

const message = ({channel, to, subject, text, at}: Message): Markup =>
  html`<article>
    <div class="muted">${indiaTime(at)} · ${channel === 'sms' ? 'SMS' : 'E-mail'} to ${to}</div>
    <b>${subject}</b>
    <p>${text.replace(/\n+/g, '\n')}</p>
  </article>`;

export const inbox = ({standIns}: Desk): Markup =>
  section(
    'SMS and mail',
    standIns.inbox.length > 0 ? html`${standIns.inbox.slice(-20).reverse().map(message)}` : html`<p class="muted">Nothing has been sent yet.</p>`,
  );
