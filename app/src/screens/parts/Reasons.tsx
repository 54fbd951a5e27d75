import type {ServiceRequest} from '@saakh/core/api';
import {type ReactElement, useState} from 'react';

import {Stack} from '../../components/containers/Layout';
import {FieldNote} from '../../components/fields/FieldNote';
import {RadioList} from '../../components/rows/ChoiceRow';
import {Heading} from '../../components/text/Text';
import {useWording} from '../../providers/WordingProvider';

type AnyReason = NonNullable<ServiceRequest['reason']>;

type ReasonChoice<Reason> = {
  reason: Reason | undefined;
  isMissed: boolean;
  choose: (reason: Reason) => void;
  /** Wraps an action so that, with no reason chosen, it asks for one instead. */
  require: (go: (reason: Reason) => void) => () => void;
};

export const useReason = <Reason extends AnyReason>(): ReasonChoice<Reason> => {
  const [reason, choose] = useState<Reason>();
  const [wasRequired, setWasRequired] = useState(false);
  return {reason, choose, isMissed: wasRequired && !reason, require: go => () => (reason ? go(reason) : setWasRequired(true))};
};

export const Reasons = <Reason extends AnyReason>({
  title,
  values,
  choice,
}: {
  title: string;
  values: readonly Reason[];
  choice: ReasonChoice<Reason>;
}): ReactElement => {
  const {t} = useWording();
  return (
    <Stack $gap={8}>
      <Heading>{title}</Heading>
      <RadioList
        label={title}
        values={values}
        chosen={choice.reason}
        onChoose={choice.choose}
        rowOf={(reason: AnyReason) => ({title: t(`reason.${reason}`)})}
      />
      {choice.isMissed && <FieldNote error={t('problems.reason')} />}
    </Stack>
  );
};
