import DateTimePicker from '@react-native-community/datetimepicker';
import type {CalendarDate} from '@saakh/core';
import {type FC, useState} from 'react';
import {Platform} from 'react-native';

import {CalendarIcon} from '../../../assets/icons';
import {Sheet} from '../../../modals/Sheet';
import {useWording} from '../../../providers/WordingProvider';
import {Button} from '../../buttons/Button';
import {IconButton} from '../../buttons/TextButton';

export type CalendarButtonProps = {label: string; startAt: () => CalendarDate; onPick: (date: CalendarDate) => void};

/** Opens the phone's own date picker. It runs in UTC, so the day picked is the day returned, in any time zone. */
export const CalendarButton: FC<CalendarButtonProps> = ({label, startAt, onPick}) => {
  const {t} = useWording();
  const [shown, setShown] = useState<Date>();
  const close = (): void => setShown(undefined);
  const pick = (date: Date): void => {
    close();
    onPick(date.toISOString().slice(0, 10));
  };
  const common = {timeZoneName: 'UTC', maximumDate: new Date()};
  return (
    <>
      <IconButton icon={CalendarIcon} tone="muted" label={label} onPress={() => setShown(new Date(`${startAt()}T12:00:00Z`))} />
      {shown && Platform.OS === 'android' && <DateTimePicker {...common} value={shown} onValueChange={(_, date) => pick(date)} onDismiss={close} />}
      {shown && Platform.OS === 'ios' && (
        <Sheet title={label} onDismiss={close}>
          <DateTimePicker {...common} value={shown} display="spinner" themeVariant="light" onValueChange={(_, date) => setShown(date)} />
          <Button label={t('common.done')} onPress={() => pick(shown)} />
        </Sheet>
      )}
    </>
  );
};
