import {indiaDate, isRequestOpen} from '@saakh/core';
import type {FC} from 'react';

import {ClipboardListIcon} from '../../../assets/icons';
import {Placard} from '../../../components/messages/Placard';
import {List} from '../../../components/rows/List';
import {ListRow} from '../../../components/rows/ListRow';
import {StatusPill} from '../../../components/views/StatusPill';
import {useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {Unread} from '../../parts/Loaded';
import {MayBeOld} from '../../parts/MayBeOld';
import {Screen} from '../../parts/Screen';
import {standingOf, storyOf, useRequests} from '../requests';

export const RequestsScreen: FC = () => {
  const {t, day} = useWording();
  const {navigate} = useStack();
  const reading = useRequests();
  const requests = reading.data?.requests;
  return (
    <Screen title={t('requests.title')} reading={reading}>
      <MayBeOld reply={reading.data} />
      {!requests && <Unread reading={reading} />}
      {requests?.length === 0 && <Placard icon={ClipboardListIcon} title={t('requests.none')} text={t('requests.noneText')} />}
      {!!requests?.length && (
        <List>
          {requests.map(request => (
            <ListRow
              key={request.id}
              title={t(`request.type.${request.type}`)}
              detail={[day(indiaDate(request.createdAt)), request.reference, request.rejection && storyOf({t}, request).text]
                .filter(Boolean)
                .join(' · ')}
              value={<StatusPill status={standingOf(request)} />}
              valueDetail={
                request.promisedBy && isRequestOpen(request.status)
                  ? t(request.late ? 'requests.late' : 'requests.by', {date: day(request.promisedBy)})
                  : undefined
              }
              valueDetailTone={request.late ? 'caution' : 'muted'}
              onPress={() => navigate('Request', {requestId: request.id})}
            />
          ))}
        </List>
      )}
    </Screen>
  );
};
