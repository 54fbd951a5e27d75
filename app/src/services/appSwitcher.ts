import {enableAppSwitcherProtectionAsync, preventScreenCaptureAsync} from 'expo-screen-capture';
import {Platform} from 'react-native';

/** Android blanks its thumbnail only for a window that also refuses screenshots. */
export const hideFromAppSwitcher = (): Promise<void> => (Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync());
