import {DarkTheme, type LinkingOptions, NavigationContainer, type ParamListBase} from '@react-navigation/native';
import {type FC, type PropsWithChildren, useEffect, useState} from 'react';
import {Platform} from 'react-native';
import {enableScreens} from 'react-native-screens';

import {APP_NAME} from '../components/brand/Mark';
import {dismissFailure, dismissToast} from '../components/messages/Toasts';
import {surfaces} from '../styles/colours';

// Off by default in browsers, where a hidden tab would stay within the keyboard's reach.
if (Platform.OS === 'web') enableScreens();

const THEME = {...DarkTheme, colors: {...DarkTheme.colors, background: surfaces.page, card: surfaces.page}};

const PAGE_TITLE = {formatter: (options?: {title?: string}): string => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME)};

type Props = PropsWithChildren<{linking: LinkingOptions<ParamListBase>; startAt: string | undefined}>;

/** Opens at `startAt` if given, in place of the address that the page or the app was opened with. */
export const Container: FC<Props> = ({linking, startAt, children}) => {
  const [links] = useState(() => {
    if (!startAt) return linking;
    const path = startAt.replace(/^\/+/, '');
    if (Platform.OS === 'web') history.replaceState(null, '', `/${path}`);
    return {...linking, getInitialURL: () => linking.prefixes[0] + path};
  });
  useEffect(() => dismissToast, []);
  return (
    <NavigationContainer linking={links} theme={THEME} documentTitle={PAGE_TITLE} onStateChange={dismissFailure}>
      {children}
    </NavigationContainer>
  );
};
