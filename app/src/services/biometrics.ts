import {authenticateAsync} from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';

const SECRET = 'device-secret';

/** Authentication works only under a keychain service that no ordinary item shares. */
const GUARDED = {keychainService: 'saakh.biometric', requireAuthentication: true, keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY};

type Biometrics = {
  isAvailable: () => boolean;
  /** False if the user declines the prompt that Android shows for it. */
  keepSecret: (secret: string, prompt: string) => Promise<boolean>;
  /** `lost` once the device's fingerprints or faces have changed. */
  readSecret: (prompt: string) => Promise<{secret: string} | 'denied' | 'lost'>;
  dropSecret: () => Promise<void>;
  /** Asks for the device's own unlock, of whatever kind. False on a device that has none. */
  confirmOwner: (prompt: string) => Promise<boolean>;
};

const dropSecret = (): Promise<void> => SecureStore.deleteItemAsync(SECRET, GUARDED);

export const biometrics: Biometrics | undefined = {
  dropSecret,
  isAvailable: () => SecureStore.canUseBiometricAuthentication(),
  keepSecret: (secret, authenticationPrompt) =>
    dropSecret()
      .then(() => SecureStore.setItemAsync(SECRET, secret, {...GUARDED, authenticationPrompt}))
      .then(
        () => true,
        () => false,
      ),
  readSecret: authenticationPrompt =>
    SecureStore.getItemAsync(SECRET, {...GUARDED, authenticationPrompt}).then(
      secret => (secret ? {secret} : 'lost'),
      () => 'denied',
    ),
  confirmOwner: async promptMessage => (await authenticateAsync({promptMessage})).success,
};
