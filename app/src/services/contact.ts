import {Linking} from 'react-native';

/** A tablet may have nothing to ring or write with. The number or address is on the screen either way. */
const open = (url: string): void => void Linking.openURL(url).catch(() => undefined);

export const dial = (number: string): void => open(`tel:${number.replace(/[^\d+]/g, '')}`);

export const writeTo = (address: string, subject: string): void => open(`mailto:${address}?subject=${encodeURIComponent(subject)}`);
