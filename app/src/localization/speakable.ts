import type {Wording} from './wording';

const spelled = (digits: string): string => [...digits].join(' ');

/** Text as a screen reader should say it: no run of "bullet", and no lakh commas for a foreign voice to stumble on. */
export const speakable = ({t}: Pick<Wording, 't'>, text: string): string =>
  text
    .replace(/(\w)•+@/g, (_, first: string) => `${t('spoken.email', {first})} `)
    .replace(/(?:\+\d+ )?•[• ]*(\d+)/g, (_, digits: string) => t('spoken.ending', {digits: spelled(digits)}))
    .replace(/₹([\d,]+)\.(\d\d)/g, (_, rupees: string, paise: string) =>
      t(paise === '00' ? 'spoken.rupees' : 'spoken.rupeesAndPaise', {rupees: rupees.replace(/,/g, ''), paise: Number(paise)}),
    );
