import { normalizeText } from '../text';

/** Responses hold a category code and labels, never service codes. This maps the labels that searches use. */
const LABELS_BY_CATEGORY = {
  TC: { SA: 'Substance use treatment', DT: 'Detoxification', MH: 'Mental health treatment' },
  SET: { OP: 'Outpatient', HI: 'Hospital inpatient/24-hour hospital inpatient' },
  FT: { VAHC: 'Veterans Affairs Medical Center or other VA healthcare facility' },
  FOP: { VAMC: 'U.S. Department of Veterans Affairs' },
  TAP: {
    EMDR: 'Eye Movement Desensitization and Reprocessing therapy',
    TELE: 'Telemedicine/telehealth therapy',
  },
  EMS: {
    WI: 'Psychiatric emergency walk-in services',
    PEOFF: 'Psychiatric emergency mobile/off-site services',
  },
  PAY: { MD: 'Medicaid', MC: 'Medicare', PI: 'Private health insurance', CASH: 'Cash or self-payment' },
  PYAS: { SS: 'Sliding fee scale (fee is based on income and other factors)' },
  SG: {
    PW: 'Pregnant/postpartum women',
    VET: 'Veterans',
    MHSU: 'Clients with co-occurring mental and substance use disorders',
    TRMA: 'Clients who have experienced trauma',
    PED: 'Persons with eating disorders',
    PTSD: 'Persons with post-traumatic stress disorder (PTSD)',
  },
  AGE: { CH_AD: 'Children/Adolescents', YAD: 'Young Adults', ADLT: 'Adults', SNR: 'Seniors' },
  SN: { FEM: 'Female', MALE: 'Male' },
  EXCL: {
    DUIO: 'Serves only DUI/DWI clients',
    AUDO: 'Alcohol use disorder clients only',
    OUDO: 'Opioid use disorder clients only',
  },
  SL: { SP: 'Spanish', ASL: 'Sign language services for the deaf and hard of hearing' },
  OL: {
    F4: 'Arabic',
    F17: 'Any Chinese Language',
    F19: 'Creole',
    F47: 'Korean',
    F70: 'Russian',
    F81: 'Tagalog',
    F92: 'Vietnamese',
  },
} as const;

type Category = keyof typeof LABELS_BY_CATEGORY;
export type ServiceCode = { [Key in Category]: keyof (typeof LABELS_BY_CATEGORY)[Key] }[Category];

const CODES_BY_CATEGORY = new Map(
  Object.entries(LABELS_BY_CATEGORY).map(([category, labels]) => [
    category,
    new Map(
      Object.entries<string>(labels).map(([code, label]) => [label.toLowerCase(), code as ServiceCode]),
    ),
  ]),
);

/** Returns the known codes of one `services` entry, whose `labelList` is separated by semicolons. */
export function parseServiceCodes(category: string, labelList: string): ServiceCode[] {
  const codesByLabel = CODES_BY_CATEGORY.get(category);
  if (!codesByLabel) return [];
  return labelList
    .toLowerCase()
    .split(';')
    .map((label) =>
      category === 'SET' && label.includes('outpatient') ? 'OP' : codesByLabel.get(normalizeText(label)),
    )
    .filter((code) => code !== undefined);
}
