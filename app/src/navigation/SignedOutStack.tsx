import {getStateFromPath} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type FC, Suspense} from 'react';
import styled from 'styled-components/native';

import {deferred} from './deferred';
import {Artwork} from '../components/brand/Artwork';
import {Fill} from '../components/containers/Layout';
import {Launching} from '../components/views/Launching';
import {useLayout} from '../hooks/useLayout';
import {LandingScreen} from '../screens/Access/LandingScreen';
import {useStored} from '../store';
import {Container} from './Container';
import {SIGNED_IN_LINKS, SIGNED_OUT_LINKS} from './links';
import type {SignedOutRoutes} from './routes';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

const SignInScreen = deferred('SignInScreen');
const RegisterScreen = deferred('RegisterScreen');
const ForgotScreen = deferred('ForgotScreen');
const SavedSummaryScreen = deferred('SavedSummaryScreen');

const Halves = styled.View<{$isWide: boolean}>`
  flex: 1;
  flex-direction: row;
  width: 100%;
  ${({$isWide}) => $isWide && 'max-width: 1280px; max-height: 780px; margin: auto;'}
`;

const STARTS = {signed_out: '/', expired: '/sign-in', none: undefined, signed_in: undefined};

export const SignedOutStack: FC<{onPathWanted: (path: string) => void}> = ({onPathWanted}) => {
  const {isWide} = useLayout();
  const start = STARTS[useStored(state => state.session.change)];

  const viaSignIn: typeof getStateFromPath = (path, config) => {
    const state = getStateFromPath(path, config);
    if (state || !getStateFromPath(path, SIGNED_IN_LINKS.config)) return state;
    onPathWanted(path);
    return getStateFromPath(STARTS.expired, config);
  };

  return (
    <Container linking={{...SIGNED_OUT_LINKS, getStateFromPath: viaSignIn}} startAt={start}>
      <Halves $isWide={isWide}>
        {isWide && (
          <Fill>
            <Artwork isWhole />
          </Fill>
        )}
        <Fill role="main">
          <Stack.Navigator
            screenOptions={{headerShown: false}}
            screenLayout={({children}) => <Suspense fallback={<Launching />}>{children}</Suspense>}>
            <Stack.Screen name="Welcome" component={LandingScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Register" component={RegisterScreen} />
            <Stack.Screen name="Forgot" component={ForgotScreen} />
            <Stack.Screen name="SavedSummary" component={SavedSummaryScreen} />
          </Stack.Navigator>
        </Fill>
      </Halves>
    </Container>
  );
};
