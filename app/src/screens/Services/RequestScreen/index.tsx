import type {RequestStep, ServiceRequest} from '@saakh/core/api';
import type {FC} from 'react';
import {View} from 'react-native';
import styled from 'styled-components/native';

import {MailIcon, PhoneIcon} from '../../../assets/icons';
import {TextButton} from '../../../components/buttons/TextButton';
import {Fill, Row, Stack} from '../../../components/containers/Layout';
import {Notice} from '../../../components/messages/Notice';
import {Heading, Text} from '../../../components/text/Text';
import {Disc, Glyph} from '../../../components/views/Glyph';
import {STATUS_LOOKS, StatusPill} from '../../../components/views/StatusPill';
import {pickOut} from '../../../hooks/useRead';
import type {RouteProps} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {dial, writeTo} from '../../../services/contact';
import {useStored} from '../../../store';
import {edges} from '../../../styles/colours';
import {Unread} from '../../parts/Loaded';
import {Screen} from '../../parts/Screen';
import {RequestFigures} from '../RequestFigures';
import {standingOf, storyOf, useRequests} from '../requests';

const Stop = styled(Row)`
  min-height: 60px;
  align-items: stretch;
`;

const Thread = styled(Fill)`
  width: 2px;
  background-color: ${edges.hairline};
`;

const Timeline: FC<{steps: RequestStep[]}> = ({steps}) => {
  const {t, moment} = useWording();
  return (
    <View role="list">
      {steps.map(({status, at, note}, index) => (
        <Stop key={index} role="listitem" accessible>
          <Stack $centred $gap={0}>
            <Disc $size={32} $surface="panel">
              <Glyph {...STATUS_LOOKS[status]} size={16} />
            </Disc>
            {index < steps.length - 1 && <Thread />}
          </Stack>
          <Fill>
            <Text strong>{t(`status.${status}`)}</Text>
            <Text size={12} tone="muted">
              {[moment(at), note].filter(Boolean).join(' · ')}
            </Text>
          </Fill>
        </Stop>
      ))}
    </View>
  );
};

const Request: FC<{request: ServiceRequest}> = ({request}) => {
  const {t, date} = useWording();
  const officer = useStored(state => state.device.bank?.grievanceOfficer);
  return (
    <>
      <Row>
        <StatusPill status={standingOf(request)} />
      </Row>
      {(request.confirming || request.status === 'rejected') && (
        <Notice tone={request.confirming ? 'waiting' : 'caution'} {...storyOf({t}, request)} />
      )}
      {request.late && request.promisedBy && officer && (
        <Notice tone="caution" title={t('request.late', {date: date(request.promisedBy)})} text={t('request.grievance', {name: officer.name})}>
          <TextButton icon={PhoneIcon} label={officer.phone} onPress={() => dial(officer.phone)} />
          <TextButton icon={MailIcon} label={officer.email} onPress={() => writeTo(officer.email, request.reference)} />
        </Notice>
      )}
      <RequestFigures request={request} />
      <Heading>{t('request.timeline')}</Heading>
      <Timeline steps={request.timeline} />
    </>
  );
};

export const RequestScreen: FC<RouteProps<'Request'>> = ({route}) => {
  const {t} = useWording();
  const reading = pickOut(useRequests(), ({requests}) => requests.find(({id}) => id === route.params.requestId));
  return (
    <Screen title={t(reading.data ? `request.type.${reading.data.type}` : 'requests.title')} reading={reading}>
      {reading.data ? <Request request={reading.data} /> : <Unread reading={reading} />}
    </Screen>
  );
};
