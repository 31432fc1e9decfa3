/** The numbers below are compiled into the app, so no download or storage failure can change them. */
export const EMERGENCY_NUMBER = '911';
export const RELAY_NUMBER = '711';

export const LIFELINE = {
  lineId: '988-lifeline',
  number: '988',
  chatUrl: 'https://chat.988lifeline.org/',
  spanishAccess: {
    phoneMenuKey: '2',
    smsKeyword: 'AYUDA',
    chatUrl: 'https://chat.988lifeline.org/?lang=es',
  },
} as const;

export const REFERRAL_LINE_ID = 'samhsa-national-helpline';
