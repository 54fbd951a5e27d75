import type {Deps} from '../deps';
import type {JobPayloads} from '../jobs/enqueue';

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
