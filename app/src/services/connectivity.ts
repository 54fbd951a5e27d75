import NetInfo from '@react-native-community/netinfo';

import {API_URL} from '../@config/constants';

export const watchOwnServer = (): void =>
  NetInfo.configure({
    reachabilityUrl: `${API_URL}/api/health/live`,
    // Even an error proves that the network works.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
