import { z } from 'zod';
import {
  AUDIENCE_FLAGS,
  CONCERNS,
  FOR_WHOM_VALUES,
  PAYMENTS,
  PROVIDER_TYPES,
  RADII_MI,
  SERVICE_LANGUAGES,
  SITUATIONS,
} from './enums';
import { MAX_PAGE } from '@/constants/search';

const commonFields = {
  forWhom: z.enum(FOR_WHOM_VALUES),
  flags: z.array(z.enum([...AUDIENCE_FLAGS, 'minor'])),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  radiusMi: z.literal(RADII_MI),
  page: z.int().min(1).max(MAX_PAGE),
};

const urgentSearchRequestSchema = z.object({
  ...commonFields,
  path: z.literal('urgent'),
  situations: z.array(z.enum(SITUATIONS)).min(1),
});

const careSearchRequestSchema = z.object({
  ...commonFields,
  path: z.literal('care'),
  concerns: z.array(z.enum(CONCERNS)).min(1),
  providerTypes: z.array(z.enum(PROVIDER_TYPES)).min(1),
  /** An empty array matches any payment. */
  payments: z.array(z.enum(PAYMENTS)),
  /** An empty string matches any language. */
  language: z.enum([...SERVICE_LANGUAGES, '']),
});

/** The body of `POST /search`. Fields that belong to the other path are ignored. */
export const searchRequestSchema = z.discriminatedUnion('path', [
  urgentSearchRequestSchema,
  careSearchRequestSchema,
]);

export type UrgentSearchRequest = z.infer<typeof urgentSearchRequestSchema>;
export type CareSearchRequest = z.infer<typeof careSearchRequestSchema>;
export type SearchRequest = UrgentSearchRequest | CareSearchRequest;
