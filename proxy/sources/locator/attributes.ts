import type { ProviderConcerns } from '../../search/provider';
import type { ServiceCode } from './serviceCodes';
import {
  CONCERNS,
  PAYMENTS,
  SERVICE_LANGUAGES,
  type Concern,
  type Payment,
  type ServiceLanguage,
} from '@/domain/enums';
import { SERVICES, type ListingSnapshot, type Restriction, type Service } from '@/domain/listing';

type Codes = ReadonlySet<ServiceCode>;

/** The locator has no code for a stabilization unit, so its name is the only evidence. */
const STABILIZATION_NAME_PATTERN =
  /crisis (stab|residen|respite|receiv|recovery)|stabilization (unit|center)|\bcsu\b/i;

const PAYMENT_CODES: Record<Payment, ServiceCode> = {
  medicaid: 'MD',
  medicare: 'MC',
  slidingFee: 'SS',
  selfPay: 'CASH',
  privateInsurance: 'PI',
};

const LANGUAGE_CODES: Record<Exclude<ServiceLanguage, 'en'>, ServiceCode> = {
  es: 'SP',
  'zh-Hans': 'F17',
  'zh-Hant': 'F17',
  ru: 'F70',
  vi: 'F92',
  fil: 'F81',
  ko: 'F47',
  ar: 'F4',
  ht: 'F19',
  asl: 'ASL',
};

function hasAnyCode(codes: Codes, ...candidates: ServiceCode[]): boolean {
  return candidates.some((code) => codes.has(code));
}

function getServices(codes: Codes, name: string): Service[] {
  const isOffered: Partial<Record<Service, boolean>> = {
    stabilization: STABILIZATION_NAME_PATTERN.test(name),
    walkIn: codes.has('WI'),
    mobileCrisis: codes.has('PEOFF'),
    hospital: codes.has('HI'),
    outpatient: codes.has('OP'),
    mentalHealth: codes.has('MH'),
    substanceUse: hasAnyCode(codes, 'SA', 'DT', 'MHSU'),
    // Without MH, these codes also mark detoxification and methadone programs.
    traumaProgram: codes.has('MH') && hasAnyCode(codes, 'PTSD', 'TRMA', 'EMDR'),
    eatingDisorderProgram: codes.has('MH') && codes.has('PED'),
    detox: codes.has('DT'),
    telehealth: codes.has('TELE'),
    veteransProgram: codes.has('VET'),
    pregnancyProgram: codes.has('PW'),
    childrenAndTeens: codes.has('CH_AD'),
  };
  return SERVICES.filter((service) => isOffered[service]);
}

function getAgeRestriction(codes: Codes): Restriction | null {
  if (!hasAnyCode(codes, 'CH_AD', 'YAD', 'ADLT')) return codes.has('SNR') ? 'seniorsOnly' : null;
  if (!codes.has('CH_AD')) return 'adultsOnly';
  return hasAnyCode(codes, 'ADLT', 'SNR') ? null : 'youthOnly';
}

function getRestrictions(codes: Codes): Restriction[] {
  const restrictions: (Restriction | null)[] = [
    hasAnyCode(codes, 'VAMC', 'VAHC') ? 'veteransOnly' : null,
    getAgeRestriction(codes),
    codes.has('FEM') && !codes.has('MALE') ? 'womenOnly' : null,
    codes.has('MALE') && !codes.has('FEM') ? 'menOnly' : null,
    codes.has('OUDO') ? 'opioidOnly' : null,
    codes.has('AUDO') ? 'alcoholOnly' : null,
  ];
  return restrictions.filter((restriction) => restriction !== null);
}

/** Translates a site's service codes into the enum keys that the app displays. */
export function getAttributes(
  codes: Codes,
  name: string,
): Pick<ListingSnapshot, 'services' | 'payments' | 'languages' | 'restrictions'> {
  return {
    services: getServices(codes, name),
    payments: PAYMENTS.filter((payment) => codes.has(PAYMENT_CODES[payment])),
    languages: SERVICE_LANGUAGES.filter(
      (language) => language === 'en' || codes.has(LANGUAGE_CODES[language]),
    ),
    restrictions: getRestrictions(codes),
  };
}

/** The service that explicitly lists a concern. The other concerns have no code. */
export const SERVICE_BY_CONCERN: Partial<Record<Concern, Service>> = {
  ptsd: 'traumaProgram',
  eatingDisorders: 'eatingDisorderProgram',
  substanceUse: 'substanceUse',
};

/** A general mental health facility is not returned for these concerns. */
const SPECIALTY_CONCERNS: readonly Concern[] = ['eatingDisorders', 'substanceUse'];

export function getConcerns(services: Service[]): ProviderConcerns {
  const listedConcerns = CONCERNS.filter((concern) =>
    services.some((service) => service === SERVICE_BY_CONCERN[concern]),
  );
  const eligibleConcerns = CONCERNS.filter(
    (concern) =>
      listedConcerns.includes(concern) ||
      (services.includes('mentalHealth') && !SPECIALTY_CONCERNS.includes(concern)),
  );
  return { eligibleConcerns, listedConcerns };
}
