/** Every refusal of the API, with its HTTP status and English message. The app words them itself, by code. */
export const ERRORS = {
  invalid_request: [400, 'The request is not valid.'],
  bad_signature: [401, 'The signature does not match.'],
  not_found: [404, 'Nothing was found here.'],
  too_large: [413, 'The request is larger than 16 kB.'],
  unsupported_type: [415, 'Send the request as application/json.'],
  too_many_tries: [429, 'Too many tries. Wait a while and try again.'],
  internal: [500, 'Something went wrong on our side.'],
  busy: [503, 'We are very busy. Try again in a moment.'],
  bank_unavailable: [503, 'The bank is not responding.'],
  gateway_unavailable: [503, 'The payment gateway is not responding.'],

  session_ended: [401, 'Your session has ended. Sign in again.'],
  wrong_credentials: [401, 'The user name or password is wrong.'],
  device_not_enrolled: [401, 'Biometric unlock is off on this device. Sign in with your password.'],
  locked: [423, 'Sign-in is locked for 30 minutes after 5 wrong tries.'],
  wrong_password: [422, 'The current password is wrong.'],

  card_mismatch: [422, 'These details do not match a card. Check the number, expiry and date of birth.'],
  corporate_card: [422, 'Corporate cards cannot register.'],
  card_not_active: [422, 'This card is not active.'],
  contact_missing: [422, 'The bank needs your mobile number and e-mail address. Update your contact details with the bank.'],
  already_registered: [409, 'You are already registered.'],
  user_name_taken: [409, 'This user name is taken.'],
  ticket_expired: [422, 'This took too long. Start again.'],

  wrong_code: [422, 'The code is wrong.'],
  code_expired: [422, 'The code has expired.'],
  code_void: [422, 'This code can no longer be used.'],
  code_required: [422, 'This change needs the SMS code.'],
  code_not_sent: [503, 'The code could not be sent. Try again.'],
  resend_too_soon: [429, 'Wait 30 seconds before asking for another code.'],
  resend_limit: [429, 'No more codes can be sent. Start again.'],

  amount_out_of_range: [422, 'This amount cannot be paid.'],
  payment_open: [409, 'Another payment is still open.'],
  payment_being_applied: [409, 'An earlier payment is still being applied.'],

  action_not_allowed: [409, 'The status of this card does not allow that.'],
  blocked_by_bank: [409, 'Only the bank can lift this block.'],
  card_changed: [409, 'The card changed meanwhile. Look again and retry.'],
  quote_changed: [409, 'The charge has changed since it was shown.'],
  not_eligible: [422, 'This transaction cannot be converted to EMI.'],
  already_converted: [409, 'This transaction is already converted to EMI.'],
  replacement_open: [409, 'A replacement card is already on its way.'],
  dispute_open: [409, 'This transaction is already reported.'],
  bank_refused: [422, 'The bank refused this request.'],
  not_delivered: [409, 'The request did not reach the bank, so nothing was changed.'],
  key_reused: [409, 'This idempotency key belongs to a different request.'],

  period_invalid: [422, 'Choose up to 12 of the last 12 statement months, the earlier one first.'],
  history_loading: [503, 'Your transactions are still coming from the bank. Try again in a moment.'],
} as const satisfies Record<string, [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;
