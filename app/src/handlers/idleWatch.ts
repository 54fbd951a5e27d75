import {SESSION} from '@saakh/core';
import {AppState, Platform} from 'react-native';

import type {AppStore} from '../store';
import {reportActivity} from '../store/session.actions';
import {sessionEnded} from '../store/session.slice';

type IdleWatch = {notePresence: () => void; start: () => () => void};

const BROWSER_EVENTS = Platform.OS === 'web' ? ['pointerdown', 'keydown', 'wheel'] : [];

/** Ends the session when its time is up, and tells the server of activity. It compares with the clock, since timers stop in the background. */
export const createIdleWatch = (store: AppStore, onWarning: (secondsLeft: number | undefined) => void): IdleWatch => {
  // Starting or reloading the app is activity too.
  let presentAt = Date.now();
  let reportedAt = 0;
  let isWarning = false;

  const check = (): void => {
    const {session, checkout} = store.getState();
    const now = Date.now();
    const secondsLeft = session.live ? Math.ceil((session.live.expiresAt - now) / 1000) : Infinity;
    // The warning keeps off the gateway's page, where a touch is answer enough.
    isWarning = secondsLeft > 0 && secondsLeft <= SESSION.warningSeconds && !checkout?.page;
    onWarning(isWarning ? secondsLeft : undefined);
    if (secondsLeft <= 0) return void store.dispatch(sessionEnded('expired'));

    const toldAt = Math.max(reportedAt, now + (secondsLeft - SESSION.idleSeconds) * 1000);
    const gap = SESSION.activityEverySeconds * 1000;
    // Activity from before a spell in the background is too old to report as new.
    if (presentAt <= toldAt || now - toldAt < gap || now - presentAt > 2 * gap) return;
    reportedAt = now;
    // If this fails, the warning comes in its time.
    reportActivity(store).catch(() => undefined);
  };

  // While the warning shows, its buttons decide.
  const notePresence = (): void => {
    if (!isWarning) presentAt = Date.now();
  };

  const start = (): (() => void) => {
    const timer = setInterval(check, 1000);
    const returning = AppState.addEventListener('change', check);
    for (const event of BROWSER_EVENTS) document.addEventListener(event, notePresence, {capture: true, passive: true});
    return () => {
      clearInterval(timer);
      returning.remove();
      for (const event of BROWSER_EVENTS) document.removeEventListener(event, notePresence, {capture: true});
    };
  };

  return {notePresence, start};
};
