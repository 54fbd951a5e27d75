import {useNetInfo} from '@react-native-community/netinfo';
import {createContext, type FC, type PropsWithChildren, use} from 'react';

const OnlineContext = createContext(true);

export const useIsOnline = (): boolean => use(OnlineContext);

/** Unknown connectivity counts as online. */
export const ConnectionProvider: FC<PropsWithChildren> = ({children}) => {
  const {isConnected, isInternetReachable} = useNetInfo();
  return <OnlineContext value={isConnected === null || (isConnected && isInternetReachable !== false)}>{children}</OnlineContext>;
};
