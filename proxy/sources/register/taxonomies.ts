import { LRUCache } from 'lru-cache';
import type { ProviderConcerns } from '../../search/provider';
import { CONCERNS, type Concern, type ProviderType } from '@/domain/enums';
import { SERVICES, type Service } from '@/domain/listing';

interface Taxonomy {
  kind: ProviderType;
  services: Service[];
  concerns: Concern[];
}

const GENERAL: Concern[] = ['depression', 'anxiety', 'adhd', 'ptsd', 'bipolar', 'ocd', 'perinatal', 'grief'];
const PSYCHIATRY: Concern[] = [...GENERAL, 'eatingDisorders', 'autism'];
const PSYCHOLOGY: Concern[] = [...GENERAL, 'autism'];

function defineTaxonomy(kind: ProviderType, services: Service[], concerns: Concern[]): Taxonomy {
  return { kind, services, concerns };
}

/** The taxonomy codes that are kept. The queries also return others, such as neurologists. */
const TAXONOMIES = new Map(
  Object.entries({
    '2084P0800X': defineTaxonomy('psychiatrist', ['psychiatry'], PSYCHIATRY),
    '2084P0804X': defineTaxonomy('psychiatrist', ['childPsychiatry'], PSYCHIATRY),
    '2084P0805X': defineTaxonomy('psychiatrist', ['geriatricPsychiatry'], PSYCHIATRY),
    '2084P0802X': defineTaxonomy('psychiatrist', ['psychiatry', 'addictionSpecialty'], ['substanceUse']),
    '2084A0401X': defineTaxonomy('psychiatrist', ['psychiatry', 'addictionSpecialty'], ['substanceUse']),
    '2084P0005X': defineTaxonomy('psychiatrist', ['developmentalSpecialty'], ['autism']),
    '363LP0808X': defineTaxonomy(
      'psychiatrist',
      ['psychiatricNursePractitioner'],
      [...GENERAL, 'eatingDisorders'],
    ),
    '103T00000X': defineTaxonomy('therapist', ['psychologist'], PSYCHOLOGY),
    '103TC0700X': defineTaxonomy('therapist', ['clinicalPsychologist'], [...PSYCHOLOGY, 'eatingDisorders']),
    '103TC1900X': defineTaxonomy('therapist', ['psychologist'], PSYCHOLOGY),
    '103TB0200X': defineTaxonomy('therapist', ['psychologist'], PSYCHOLOGY),
    '103TC2200X': defineTaxonomy('therapist', ['psychologist'], PSYCHOLOGY),
    '103TF0000X': defineTaxonomy('therapist', ['psychologist'], PSYCHOLOGY),
    '103TA0400X': defineTaxonomy('therapist', ['psychologist', 'addictionSpecialty'], ['substanceUse']),
    '103TM1800X': defineTaxonomy('therapist', ['psychologist', 'developmentalSpecialty'], ['autism']),
    '101Y00000X': defineTaxonomy('therapist', ['counselor'], GENERAL),
    '101YM0800X': defineTaxonomy('therapist', ['counselor'], GENERAL),
    '101YP2500X': defineTaxonomy('therapist', ['counselor'], GENERAL),
    '101YA0400X': defineTaxonomy('therapist', ['counselor', 'addictionSpecialty'], ['substanceUse']),
    '1041C0700X': defineTaxonomy('therapist', ['clinicalSocialWorker'], GENERAL),
    '106H00000X': defineTaxonomy('therapist', ['familyTherapist'], GENERAL),
    '261QM0801X': defineTaxonomy('clinic', ['mentalHealthClinic'], GENERAL),
  }),
);

/** Ordered by precedence, for an individual who holds taxonomies of both kinds. */
const INDIVIDUAL_KINDS = ['psychiatrist', 'therapist'] as const;

interface Classification extends ProviderConcerns {
  kind: ProviderType;
  services: Service[];
}

function createClassification(codes: string[], isOrganization: boolean): Classification | null {
  const taxonomies = codes.flatMap((code) => TAXONOMIES.get(code) ?? []);
  const kind = isOrganization
    ? 'clinic'
    : INDIVIDUAL_KINDS.find((candidate) => taxonomies.some((taxonomy) => taxonomy.kind === candidate));
  if (!kind || taxonomies.length === 0) return null;

  const eligibleConcerns = CONCERNS.filter((concern) =>
    taxonomies.some(({ concerns }) => concerns.includes(concern)),
  );
  return {
    kind,
    services: SERVICES.filter((service) => taxonomies.some(({ services }) => services.includes(service))),
    eligibleConcerns,
    listedConcerns: eligibleConcerns.filter((concern) => concern === 'substanceUse'),
  };
}

/** Records with the same codes share one classification and its arrays, to save memory. */
const classifications = new LRUCache<string, Classification>({ max: 1000 });

/** Returns null when none of `codes` is a mental health taxonomy that the app lists. */
export function classifyTaxonomies(codes: string[], isOrganization: boolean): Classification | null {
  const key = [isOrganization, ...codes.filter((code) => TAXONOMIES.has(code))].join();
  const classification = classifications.get(key) ?? createClassification(codes, isOrganization);
  if (classification) classifications.set(key, classification);
  return classification;
}
