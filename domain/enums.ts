export const LOCALES = ['en', 'es', 'zh-Hans', 'zh-Hant', 'ru', 'vi', 'fil', 'ko', 'ar', 'ht'] as const;
export type Locale = (typeof LOCALES)[number];

export const SERVICE_LANGUAGES = [...LOCALES, 'asl'] as const;
export type ServiceLanguage = (typeof SERVICE_LANGUAGES)[number];

export const SITUATIONS = ['suicidal', 'selfHarm', 'overdose', 'panic', 'cantCope'] as const;
export type Situation = (typeof SITUATIONS)[number];

export const FOR_WHOM_VALUES = ['self', 'other'] as const;
export type ForWhom = (typeof FOR_WHOM_VALUES)[number];

export const AUDIENCE_FLAGS = ['veteran', 'youth', 'lgbtq'] as const;
export type AudienceFlag = (typeof AUDIENCE_FLAGS)[number];

export const CONCERNS = [
  'depression',
  'anxiety',
  'adhd',
  'ptsd',
  'bipolar',
  'ocd',
  'eatingDisorders',
  'substanceUse',
  'autism',
  'perinatal',
  'grief',
] as const;
export type Concern = (typeof CONCERNS)[number];

export const PROVIDER_TYPES = ['therapist', 'psychiatrist', 'clinic'] as const;
export type ProviderType = (typeof PROVIDER_TYPES)[number];

export const PAYMENTS = ['medicaid', 'medicare', 'slidingFee', 'selfPay', 'privateInsurance'] as const;
export type Payment = (typeof PAYMENTS)[number];

export const RADII_MI = [5, 10, 25, 50] as const;
export type RadiusMi = (typeof RADII_MI)[number];
