import type {PaymentWindow} from './paymentWindow';

let opened: Window | null = null;

/** The gateway's page refuses to be framed, so it gets a window of its own. */
export const paymentWindow: PaymentWindow = {
  // Has to run within the tap: after an `await`, browsers block it as a pop-up.
  reserve: () => {
    if (!opened || opened.closed) opened = window.open('', '_blank', 'popup,width=480,height=720');
    opened?.focus();
  },
  show: url => opened?.location.replace(url),
  state: () => (opened ? (opened.closed ? 'closed' : 'open') : 'blocked'),
  close: () => opened?.close(),
};
