import {useFonts} from 'expo-font';
import {hide as hideSplash} from 'expo-splash-screen';
import {StatusBar} from 'expo-status-bar';
import {type FC, useEffect, useState} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';

import {KeyboardRoot} from './src/components/containers/Keyboard';
import {Toasts} from './src/components/messages/Toasts';
import {Launching} from './src/components/views/Launching';
import {PaymentPage} from './src/modals/PaymentPage';
import {Trees} from './src/navigation/Trees';
import {ConnectionProvider} from './src/providers/ConnectionProvider';
import {IdleProvider} from './src/providers/IdleProvider';
import {WordingProvider} from './src/providers/WordingProvider';
import {CrashedScreen} from './src/screens/CrashedScreen';
import {reportCrash} from './src/services/crashReports';
import {createStore} from './src/store';
import {FONT_FILES} from './src/styles/typography';

export const App: FC = () => {
  const [store] = useState(createStore);
  const [hasFonts, fontFailure] = useFonts(FONT_FILES);
  const isReady = hasFonts || fontFailure !== null;

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return <Launching />;
  return (
    <Provider store={store}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardRoot>
          <WordingProvider>
            <ErrorBoundary FallbackComponent={CrashedScreen} onError={reportCrash}>
              <ConnectionProvider>
                <IdleProvider>
                  <Trees />
                  <PaymentPage />
                  <Toasts />
                </IdleProvider>
              </ConnectionProvider>
            </ErrorBoundary>
          </WordingProvider>
        </KeyboardRoot>
        <StatusBar style="light" />
      </SafeAreaProvider>
    </Provider>
  );
};
