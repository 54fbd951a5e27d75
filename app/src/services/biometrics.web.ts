/** Browsers do not offer biometric unlock. */
export const biometrics = undefined;
