export type PaymentWindow = {reserve: () => void; show: (url: string) => void; state: () => 'blocked' | 'open' | 'closed'; close: () => void};

/** A phone shows the gateway in a web view instead. */
export const paymentWindow: PaymentWindow | undefined = undefined;
