export const maskCardNumber = (lastFour: string): string => `•••• •••• •••• ${lastFour}`;

/** `+919876543210` becomes `+91 ••••• ••210`. */
export const maskMobile = (mobile: string): string => `${mobile.slice(0, -10)} ••••• ••${mobile.slice(-3)}`.trim();

export const maskEmail = (email: string): string => `${email.charAt(0)}••••${email.slice(email.lastIndexOf('@'))}`;
