export const MINOR = { birthDate: '2010-06-01', studentType: 'highschool' };
export const ON_VISA = { workStatus: 'hour_limited' };

export const MINOR_DOCUMENTS = { ageCertificate: true, guardianConsent: true };
export const cardUntil = (cardExpiresOn: string) => ({ cardExpiresOn, cardPermitsWork: true });
