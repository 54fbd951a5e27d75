import {createContext, use} from 'react';

export const PresenceContext = createContext((): void => undefined);

/** Tells the idle timer that someone is there. A phone's keyboard and screen reader send the app no touches, so controls report their own use. */
export const useNotePresence = (): (() => void) => use(PresenceContext);
