import {type CalendarMonth, periodProblem} from '@saakh/core';
import type {FC} from 'react';

import {CalendarIcon} from '../../assets/icons';
import {Chip} from '../../components/buttons/Chip';
import {Wrap} from '../../components/containers/Layout';
import {FieldNote} from '../../components/fields/FieldNote';
import {List} from '../../components/rows/List';
import {ListRow} from '../../components/rows/ListRow';
import {Chooser} from '../../modals/Chooser';
import {useWording} from '../../providers/WordingProvider';

export type Period = {fromMonth: CalendarMonth; toMonth: CalendarMonth};

/** The closed cycles, newest first. */
export type Months = [CalendarMonth, ...CalendarMonth[]];

const SHORTCUTS = [1, 3, 6, 12];

export const PeriodChoice: FC<{months: Months; period: Period; onChange: (period: Period) => void}> = ({months, period, onChange}) => {
  const {t, month} = useWording();
  const problem = periodProblem(period.fromMonth, period.toMonth, months);
  return (
    <>
      <Wrap $gap={8} role="radiogroup" aria-label={t('statements.period')}>
        {SHORTCUTS.map(count => {
          const [fromMonth, toMonth] = [months[count - 1], months[0]];
          const isOn = period.fromMonth === fromMonth && period.toMonth === toMonth;
          return fromMonth && <Chip key={count} label={t('statements.last', {count})} isOn={isOn} onPress={() => onChange({fromMonth, toMonth})} />;
        })}
      </Wrap>
      <List>
        {(['fromMonth', 'toMonth'] as const).map(end => (
          <Chooser
            key={end}
            title={t(`statements.${end}`)}
            values={months}
            chosen={period[end]}
            labelOf={month}
            onChoose={chosen => onChange({...period, [end]: chosen})}>
            {open => <ListRow icon={CalendarIcon} title={t(`statements.${end}`)} value={month(period[end])} valueTone="link" onPress={open} />}
          </Chooser>
        ))}
      </List>
      <FieldNote error={problem && t(problem === 'reversed' ? 'statements.reversed' : 'errors.period_invalid')} hint={t('statements.hint')} />
    </>
  );
};
