import type {Queryable} from '../database/connection';
import type {Deps, Owner} from '../deps';
import {enqueue, type JobPayloads} from '../jobs/enqueue';

export type Notice = {subject: string; text: string; bySmsToo?: boolean};

/** Queues a notice with the change that it is about. It goes out afterwards, so a mail server's trouble never fails the change. */
export const notify = async (tx: Queryable, {cardholderId}: Owner, {subject, text, bySmsToo}: Notice): Promise<void> => {
  await enqueue(tx, 'sendNotice', {cardholderId, channel: 'mail', subject, text});
  if (bySmsToo) await enqueue(tx, 'sendNotice', {cardholderId, channel: 'sms', subject, text});
};

export const sendNotice = async (
  {cardSystem, sms, mail, settings}: Deps,
  {cardholderId, channel, subject, text}: JobPayloads['sendNotice'],
): Promise<void> => {
  const {name, mobile, email} = await cardSystem.getHolder({cardholderId});
  const closing = `If anything looks wrong, call ${settings.BANK_HELPLINE}.`;
  // A rupee sign would force the whole SMS into Unicode, at more than twice the length.
  if (channel === 'sms' && mobile) await sms.send({to: mobile, text: `${text.replaceAll('₹', 'Rs ')} ${closing} ${settings.BANK_NAME}`});
  if (channel === 'mail' && email) await mail.send({to: email, subject, text: `Dear ${name},\n\n${text}\n\n${closing}\n\n${settings.BANK_NAME}\n`});
};
