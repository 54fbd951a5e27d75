import {customAmountProblem, customAmountRange, type Dues, formatRupees, type Paise, parseRupees} from '@saakh/core';
import type {FC} from 'react';

import {TextField, type TextFieldProps} from '../../../components/fields/TextField';
import {RadioList} from '../../../components/rows/ChoiceRow';
import type {ListRowProps} from '../../../components/rows/ListRow';
import type {TextKey} from '../../../localization/wording';
import {useWording} from '../../../providers/WordingProvider';

const KINDS = ['totalDue', 'minimumDue', 'custom'] as const;

export type Choice = {kind: (typeof KINDS)[number]; text: string};

/** A preset that has fallen to nothing gives way to the custom amount. */
const kindOf = ({kind}: Choice, dues: Dues): Choice['kind'] => (kind !== 'custom' && dues[kind] > 0 ? kind : 'custom');

export const amountOf = (choice: Choice, dues: Dues): {amount?: Paise; problem?: TextKey} => {
  const kind = kindOf(choice, dues);
  if (kind !== 'custom') return {amount: dues[kind]};
  const {paise, problem = customAmountProblem(paise ?? 0, dues)} = parseRupees(choice.text);
  return problem ? {problem: `problems.amount.${problem}`} : {amount: paise};
};

type Props = Pick<TextFieldProps, 'ref'> & {
  dues: Dues;
  choice: Choice;
  showsProblem: boolean;
  onChange: (choice: Choice) => void;
  onSubmit: () => void;
};

export const AmountChoice: FC<Props> = ({ref, dues, choice, showsProblem, onChange, onSubmit}) => {
  const {t} = useWording();
  const {least, most} = customAmountRange(dues);
  const range = {least: formatRupees(least), most: formatRupees(most)};
  const {problem} = amountOf(choice, dues);
  const chosen = kindOf(choice, dues);
  const rowOf = (kind: Choice['kind']): ListRowProps =>
    kind === 'custom'
      ? {title: t('pay.custom'), detail: t(most < least ? 'pay.noRoom' : 'pay.range', range)}
      : {title: t(`home.${kind}`), detail: t(`pay.about.${kind}`), value: formatRupees(dues[kind]), disabled: dues[kind] === 0};

  return (
    <>
      <RadioList label={t('common.amount')} values={KINDS} chosen={chosen} onChoose={kind => onChange({...choice, kind})} rowOf={rowOf} />
      {chosen === 'custom' && (
        <TextField
          ref={ref}
          label={t('pay.amountInRupees')}
          value={choice.text}
          error={showsProblem && problem ? t(problem, range) : undefined}
          inputMode="decimal"
          autoFocus={choice.kind === 'custom'}
          onChangeText={text => onChange({kind: 'custom', text})}
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
};
