import type {Wording} from './wording';
import type {Problem} from '../services/api';

/** A refusal or failure, in the cardholder's language. */
export const explain = ({t}: Pick<Wording, 't'>, {code, details = {}}: Problem): string => {
  const minutes = Math.ceil((details.retryAfterSeconds ?? 0) / 60);
  const wait = minutes > 90 ? t('common.hours', {count: Math.ceil(minutes / 60)}) : t('common.minutes', {count: minutes});
  const tries = details.triesLeft === 0 ? t('errors.code_void') : details.triesLeft && t('common.triesLeft', {count: details.triesLeft});
  return [t(`errors.${code}`, {wait, defaultValue: t('errors.internal')}), tries, details.reason].filter(Boolean).join(' ');
};
