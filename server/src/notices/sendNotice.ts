import type {Deps} from '../deps';
import {framing} from './wording';
import type {JobPayloads} from '../jobs/enqueue';

export const sendNotice = async (
  {cardSystem, sms, mail, settings}: Deps,
  {cardholderId, channel, subject, text, language = 'en'}: JobPayloads['sendNotice'],
): Promise<void> => {
  const {name, mobile, email} = await cardSystem.getHolder({cardholderId});
  const {greeting, closing} = framing(language, name, settings.BANK_HELPLINE);
  // A rupee sign would force an English SMS into Unicode, at more than twice the length.
  if (channel === 'sms' && mobile) await sms.send({to: mobile, text: `${text.replaceAll('₹', 'Rs ')} ${closing} ${settings.BANK_NAME}`});
  if (channel === 'mail' && email) await mail.send({to: email, subject, text: `${greeting}\n\n${text}\n\n${closing}\n\n${settings.BANK_NAME}\n`});
};
