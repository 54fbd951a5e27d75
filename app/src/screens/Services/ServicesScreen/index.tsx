import {cardAllows, isRequestOpen} from '@saakh/core';
import type {CardSummary} from '@saakh/core/api';
import type {FC} from 'react';

import {ClipboardListIcon, CreditCardIcon, KeyRoundIcon, PowerIcon, SlidersHorizontalIcon, TriangleAlertIcon} from '../../../assets/icons';
import {Column, Columns} from '../../../components/containers/Layout';
import {Notice} from '../../../components/messages/Notice';
import {SwitchRow} from '../../../components/rows/ChoiceRow';
import {List} from '../../../components/rows/List';
import {ListRow} from '../../../components/rows/ListRow';
import {CardFace} from '../../../components/views/CardFace';
import {useSummary} from '../../../hooks/useSummary';
import {useStack} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';
import {StatusNotices} from '../../parts/CardNotices';
import {Helpline} from '../../parts/Helpline';
import {Unread} from '../../parts/Loaded';
import {MayBeOld} from '../../parts/MayBeOld';
import {Screen} from '../../parts/Screen';
import {CardSwitch} from '../CardSwitch';
import {useRequests} from '../requests';

const SERVICES = [
  {action: 'hotlist', screen: 'Lost', icon: TriangleAlertIcon, words: 'lost'},
  {action: 'replacement', screen: 'Replace', icon: CreditCardIcon, words: 'replace'},
  {action: 'pin_change', screen: 'ChangePin', icon: KeyRoundIcon, words: 'pin'},
  {action: 'controls', screen: 'Controls', icon: SlidersHorizontalIcon, words: 'controls'},
] as const;

const Usage: FC<{summary: CardSummary}> = ({summary}) => {
  const {t} = useWording();
  const isOn = summary.status === 'active';
  return (
    <CardSwitch card={summary} move={isOn ? 'block' : 'unblock'}>
      {(ask, isBusy) => (
        <SwitchRow
          needsNetwork
          icon={PowerIcon}
          title={t(isOn ? 'switch.on' : 'switch.off')}
          detail={t(isBusy ? 'request.confirming' : 'switch.about')}
          isOn={isOn}
          onPress={ask}
        />
      )}
    </CardSwitch>
  );
};

export const ServicesScreen: FC = () => {
  const {t} = useWording();
  const {navigate} = useStack();
  const reading = useSummary();
  const summary = reading.data;
  const open = useRequests().data?.requests.filter(request => isRequestOpen(request.status)) ?? [];
  const inProgress = open.length > 0 ? t('requests.inProgress', {count: open.length}) : t('requests.about');

  return (
    <Screen isBroad title={t('tabs.Services')} reading={reading}>
      {summary ? (
        <Columns>
          <Column>
            <CardFace card={summary} />
            <MayBeOld reply={summary} />
            {open.some(request => request.confirming) && <Notice tone="waiting" title={t('request.confirming')} text={t('request.confirmingText')} />}
            <StatusNotices summary={summary} />
          </Column>
          <Column isMain>
            <List>
              {cardAllows(summary.status, 'block') && summary.blockedBy !== 'issue' && <Usage summary={summary} />}
              {SERVICES.filter(({action}) => cardAllows(summary.status, action)).map(({screen, icon, words}) => (
                <ListRow
                  key={screen}
                  needsNetwork
                  icon={icon}
                  title={t(`${words}.title`)}
                  detail={t(`${words}.about`)}
                  onPress={() => navigate(screen)}
                />
              ))}
              <ListRow needsNetwork icon={ClipboardListIcon} title={t('requests.title')} detail={inProgress} onPress={() => navigate('Requests')} />
            </List>
          </Column>
        </Columns>
      ) : (
        <Unread reading={reading} heights={[194, 56, 56, 56]} />
      )}
      <Helpline />
    </Screen>
  );
};
