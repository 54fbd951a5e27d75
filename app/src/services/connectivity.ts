import NetInfo from '@react-native-community/netinfo';
import {Platform} from 'react-native';

import {API_URL} from '../@config/constants';

export const watchOwnServer = (): void => {
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/api/health/live`,
    // Even an error proves that the network works.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  // In Chromium, netinfo listens only for a change in the kind of network, which does not always come with these.
  if (Platform.OS === 'web') for (const event of ['online', 'offline']) window.addEventListener(event, () => NetInfo.refresh());
};
