import {type CardAction, cardAllows} from '@saakh/core';
import type {CardSummary, Reply} from '@saakh/core/api';
import {type FC, useState} from 'react';

import {together, useRead} from '../../hooks/useRead';
import {useSummary} from '../../hooks/useSummary';
import type {TextKey} from '../../localization/wording';
import {useWording} from '../../providers/WordingProvider';
import {Loaded} from '../parts/Loaded';
import {RefusalNotice} from '../parts/RefusalNotice';
import {Screen} from '../parts/Screen';

export type ServiceProps = {summary: CardSummary; services: Reply<'GET /services'>};

type Props = {title: TextKey; action: CardAction; form: FC<ServiceProps>};

const IfAllowed: FC<Props & ServiceProps> = ({title, action, form: Form, ...loaded}) => {
  const {t} = useWording();
  // Judged on arrival, since the form's own success may change the card's status.
  const [isAllowed] = useState(() => cardAllows(loaded.summary.status, action));
  return isAllowed ? (
    <Form {...loaded} />
  ) : (
    <Screen title={t(title)}>
      <RefusalNotice refusal={{code: 'action_not_allowed'}} />
    </Screen>
  );
};

/** Reads the card and the bank's charges for a service's form. */
export const ServiceScreen: FC<Props> = props => (
  <Loaded title={useWording().t(props.title)} reading={together(useSummary(), useRead('GET /services'))}>
    {([summary, services]) => <IfAllowed {...props} summary={summary} services={services} />}
  </Loaded>
);
