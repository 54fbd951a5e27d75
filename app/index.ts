import {registerRootComponent} from 'expo';
import {preventAutoHideAsync} from 'expo-splash-screen';

import {App} from './App';
import {watchOwnServer} from './src/services/connectivity';
import {startCrashReports} from './src/services/crashReports';

// In this order: Bugsnag starts netinfo, which would otherwise test the connection against Google.
watchOwnServer();
startCrashReports();
void preventAutoHideAsync();

registerRootComponent(App);
