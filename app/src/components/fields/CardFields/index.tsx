import {formatDate, indiaDate, parseBirthDate, parseCardNumber, parseExpiry, withoutSeparators} from '@saakh/core';
import type {FC} from 'react';
import {useFormContext} from 'react-hook-form';

import type {TextKey} from '../../../localization/wording';
import {useWording} from '../../../providers/WordingProvider';
import {CalendarButton} from '../CalendarButton';
import {FormField} from '../FormField';

export const NO_CARD_YET = {cardNumber: '', expiry: '', birthDate: ''};

const checkNumber = (text: string): TextKey | undefined => {
  const {problem} = parseCardNumber(text);
  return problem && `problems.cardNumber.${problem}`;
};

const checkExpiry = (text: string): TextKey | undefined => parseExpiry(text).problem && 'problems.expiry';

const checkBirthDate = (text: string): TextKey | undefined => {
  const {problem} = parseBirthDate(text, indiaDate(Date.now()));
  return problem && `problems.birthDate.${problem}`;
};

const inFours = (text: string): string => withoutSeparators(text).replace(/(\d{4})(?=\d)/g, '$1 ');

// A number pad has no slash, so one is put in when the digit after it is typed.
const withSlash = (text: string): string => text.replace(/^(0\d|1[0-2])(\d)$/, '$1/$2');
const withSlashes = (text: string): string => text.replace(/^([0-3]\d)([01])$|^(\d\d\/\d\d)(\d)$/, '$1$3/$2$4');

export const CardFields: FC<{withExpiry?: boolean}> = ({withExpiry}) => {
  const {t} = useWording();
  const {getValues, setValue} = useFormContext();
  const calendar = (
    <CalendarButton
      label={t('card.pickDate')}
      startAt={() => parseBirthDate(getValues('birthDate')).value ?? '1990-01-01'}
      onPick={date => setValue('birthDate', formatDate(date, 'DD/MM/YYYY'), {shouldValidate: true})}
    />
  );
  return (
    <>
      <FormField
        name="cardNumber"
        next={withExpiry ? 'expiry' : 'birthDate'}
        label={t('card.number')}
        check={checkNumber}
        tidy={inFours}
        inputMode="numeric"
        autoComplete="cc-number"
      />
      {withExpiry && (
        <FormField
          name="expiry"
          next="birthDate"
          label={t('card.expiry')}
          placeholder="MM/YY"
          check={checkExpiry}
          tidy={withSlash}
          inputMode="numeric"
          autoComplete="cc-exp"
        />
      )}
      <FormField
        name="birthDate"
        label={t('card.birthDate')}
        placeholder="DD/MM/YYYY"
        check={checkBirthDate}
        tidy={withSlashes}
        inputMode="numeric"
        autoComplete="off"
        trailing={calendar}
      />
    </>
  );
};
