import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {type FC, useEffect, useState} from 'react';

import {useLayout} from '../hooks/useLayout';
import {BiometricOffer} from '../modals/BiometricOffer';
import {hideFromAppSwitcher} from '../services/appSwitcher';
import {useAppStore} from '../store';
import {Container} from './Container';
import {SIGNED_IN_LINKS} from './links';
import {type TabRoutes, TABS} from './routes';
import {TabBar} from './TabBar';
import {TabStack} from './TabStack';
import {useReadCache} from '../handlers/useReadCache';
import {useReminderLanguage} from '../handlers/useReminderLanguage';

const Tabs = createBottomTabNavigator<TabRoutes>();

export const SignedInTabs: FC<{takeWantedPath: () => string | undefined}> = ({takeWantedPath}) => {
  const {isWide} = useLayout();
  const store = useAppStore();
  const [startAt] = useState(() => {
    const {session, checkout} = store.getState();
    if (checkout) return `/home/payments/${checkout.paymentId}`;
    return takeWantedPath() ?? (session.change === 'signed_in' ? '/home' : undefined);
  });
  useEffect(() => void hideFromAppSwitcher(), []);
  useReminderLanguage();
  if (!useReadCache()) return null;

  return (
    <Container linking={SIGNED_IN_LINKS} startAt={startAt}>
      <Tabs.Navigator
        backBehavior="fullHistory"
        tabBar={props => <TabBar {...props} />}
        screenOptions={{headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom'}}>
        {TABS.map(tab => (
          <Tabs.Screen key={tab} name={tab} component={TabStack} />
        ))}
      </Tabs.Navigator>
      <BiometricOffer />
    </Container>
  );
};
