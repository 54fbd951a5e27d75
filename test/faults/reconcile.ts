import {formatRupees, isPaymentOpen, sum} from '@saakh/core';

/** Compares the gateway's books, the bank's and ours. Each check lists the references that fail it. */
export const reconcile = async ({standIns: {orders, bank}, sql, heard}) => {
  const [payments, commands] = [await sql('select * from payments'), await sql('select * from commands')];
  const accounts = Object.values(bank.accounts);
  const captured = Object.values(orders).filter(order => order.status === 'success');
  const credits = accounts.flatMap(({accountId, postings}) =>
    postings.filter(({category}) => category === 'payment').map(({merchant, amount}) => ({accountId, amount, reference: merchant.split(' ')[1]})),
  );
  const filed = accounts.flatMap(account => Object.values(account.commands)).map(({command, record}) => ({...command, ...record}));
  const carriedOut = new Set(filed.filter(({status}) => status !== 'rejected').map(({commandId}) => commandId));

  const ours = ({reference}) => payments.find(payment => payment.reference === reference);
  const creditsOf = ({reference}) => credits.filter(credit => credit.reference === reference);
  const isCaptured = ({reference}) => orders[reference]?.status === 'success';
  const timesDone = key => commands.filter(command => command.idempotency_key === key && carriedOut.has(command.id)).length;
  const those = (rows, fails) => rows.filter(fails).map(row => row.reference ?? row.accountId ?? `${row.name} ${row.code}`);

  return {
    counts: {
      payments: payments.length,
      conversions: commands.filter(({type}) => type === 'emi').length,
      'card commands': commands.filter(({type}) => type !== 'emi').length,
      'captured by the gateway': formatRupees(sum(captured.map(order => order.amount))),
      'credited by the bank': formatRupees(sum(credits.map(credit => credit.amount))),
    },
    faults: {
      'no captured payment is lost': those(
        captured,
        order => !creditsOf(order).some(({amount, accountId}) => amount === order.amount && accountId === ours(order)?.account_id),
      ),
      'no payment is credited twice, or without being captured': those(credits, credit => creditsOf(credit).length > 1 || !isCaptured(credit)),
      'our payments agree with the gateway': those(payments, payment => isCaptured(payment) !== (payment.status === 'success')),
      'no payment is stuck': those(payments, ({status, credited_at}) => isPaymentOpen(status) || (status === 'success' && !credited_at)),
      'no command is stuck': those(commands, ({status, bank_version}) => status === 'submitted' && bank_version === null),
      'our commands agree with the bank': those(
        commands,
        ({id, status}) => status !== (filed.find(({commandId}) => commandId === id)?.status ?? 'rejected'),
      ),
      'the bank has no command that we do not know': those(filed, ({commandId}) => !commands.some(({id}) => id === commandId)),
      'no purchase has two plans': those(accounts, ({plans}) => new Set(plans.map(plan => plan.txnId)).size < plans.length),
      'what was said to be done was done once': those(heard, ({key, status}) => key && status === 200 && timesDone(key) !== 1),
      'what was said to be refused was not done': those(heard, ({key, status}) => key && status >= 400 && status < 500 && timesDone(key) > 0),
      'no request got a 500': those(heard, ({status}) => status === 500),
    },
  };
};
