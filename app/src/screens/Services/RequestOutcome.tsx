import type {ServiceRequest} from '@saakh/core/api';
import type {FC, PropsWithChildren} from 'react';

import {RequestFigures} from './RequestFigures';
import {storyOf, useRequests} from './requests';
import {Button} from '../../components/buttons/Button';
import {Placard} from '../../components/messages/Placard';
import {STATUS_LOOKS} from '../../components/views/StatusPill';
import {useStack} from '../../navigation/routes';
import {useWording} from '../../providers/WordingProvider';
import {Screen} from '../parts/Screen';

/** How a request that was just made has turned out. It keeps up if the bank has yet to confirm it. */
export const RequestOutcome: FC<PropsWithChildren<{request: ServiceRequest}>> = ({request: made, children}) => {
  const {t} = useWording();
  const {goBack, replace} = useStack();
  const request = useRequests().data?.requests.find(({id}) => id === made.id) ?? made;
  const story = storyOf({t}, request);
  const footer = (
    <>
      <Button isOutline label={t('requests.title')} onPress={() => replace('Requests')} />
      <Button label={t('common.done')} onPress={goBack} />
    </>
  );
  return (
    <Screen title={story.title} hidesTitle footer={footer}>
      <Placard isScreenTitle {...STATUS_LOOKS[request.status]} {...story} />
      <RequestFigures request={request} />
      {children}
    </Screen>
  );
};
