import type {CalendarDate} from './dates';

export const REQUEST_TYPES = ['hotlist', 'replacement', 'block', 'unblock', 'pin_change', 'controls', 'dispute'] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

export const REQUEST_STATUSES = ['submitted', 'in_progress', 'completed', 'rejected'] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

/** The services that the card system may charge for. */
export const CHARGED_SERVICES = ['hotlist', 'replacement', 'block', 'unblock', 'pin_change'] as const satisfies RequestType[];
export type ChargedService = (typeof CHARGED_SERVICES)[number];

export const HOTLIST_REASONS = ['lost', 'stolen', 'misused'] as const;
export type HotlistReason = (typeof HOTLIST_REASONS)[number];

export const REPLACEMENT_REASONS = ['damaged', 'worn', 'returned_from_abroad', 'other'] as const;
export type ReplacementReason = (typeof REPLACEMENT_REASONS)[number];

export const DISPUTE_REASONS = ['not_mine', 'charged_twice', 'wrong_amount', 'not_received', 'refund_missing'] as const;
export type DisputeReason = (typeof DISPUTE_REASONS)[number];

export const DISPUTE_NOTE_MAX_LENGTH = 500;

/** India's national cyber-fraud helpline. */
export const CYBER_FRAUD_HELPLINE = '1930';

export const isRequestOpen = (status: RequestStatus): boolean => status === 'submitted' || status === 'in_progress';

export const isRequestLate = ({status, promisedBy}: {status: RequestStatus; promisedBy: CalendarDate | null}, today: CalendarDate): boolean =>
  isRequestOpen(status) && promisedBy !== null && promisedBy < today;
