export const OUTSIDE_TOKEN = 'token-for-the-stand-ins-and-nothing-else';
export const WEBHOOK_SECRET = 'webhook-secret-of-the-stand-in-gateway';

/** The settings of the made-up bank that development, tests and the benchmark run as. */
export const DEV_SETTINGS = {
  SECRET_KEYS: 'key-for-development-that-guards-nothing-real',
  GATEWAY_WEBHOOK_SECRETS: WEBHOOK_SECRET,
  BANK_NAME: 'Namuna Bank',
  BANK_HELPLINE: '1800 000 0000',
  GRIEVANCE_OFFICER_NAME: 'Meera Nair',
  GRIEVANCE_OFFICER_EMAIL: 'grievance@namuna.example',
  GRIEVANCE_OFFICER_PHONE: '1800 000 0001',
  MAIL_FROM: 'cards@namuna.example',
  TRUSTED_PROXIES: 'none',
};
