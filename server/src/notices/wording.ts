import {formatDate, formatRupees, type Language} from '@saakh/core';

import type {Notice} from '../operations/events';
import type {DueAccount} from '../ports/cardSystem';

export const framing = (language: Language, name: string, helpline: string): {greeting: string; closing: string} =>
  language === 'hi'
    ? {greeting: `प्रिय ${name},`, closing: `कुछ गलत लगे तो ${helpline} पर कॉल करें।`}
    : {greeting: `Dear ${name},`, closing: `If anything looks wrong, call ${helpline}.`};

export const reminderNotice = (language: Language, {businessDate, dueDate, totalDue, minimumDue, lastFour}: DueAccount): Notice => {
  const [total, minimum, isToday] = [formatRupees(totalDue), formatRupees(minimumDue), dueDate === businessDate];
  if (language === 'hi') {
    const when = isToday ? 'आज' : `${formatDate(dueDate, 'DD/MM/YYYY')} को`;
    const least = minimumDue > 0 ? `न्यूनतम देय ${minimum} है।` : 'न्यूनतम चुकाया जा चुका है; बाकी पर ब्याज लगेगा।';
    return {
      subject: `आपके कार्ड का बिल ${when} देय है`,
      text: `आखिरी अंक ${lastFour} वाले कार्ड पर ${total} ${when} देय हैं। ${least} आप Saakh में भुगतान कर सकते हैं।`,
    };
  }
  const when = isToday ? 'today' : `on ${formatDate(dueDate)}`;
  const least = minimumDue > 0 ? `The minimum is ${minimum}.` : 'You have paid the minimum; interest runs on the rest.';
  return {subject: `Your card bill is due ${when}`, text: `${total} is due ${when} on your card ending ${lastFour}. ${least} You can pay in Saakh.`};
};
