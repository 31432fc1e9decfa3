import { z } from 'zod';
import type { Provider } from '../../search/provider';
import { SourceError } from '../sourceClient';
import { CLINIC_TERM, PAGE_LIMIT, ZIP_LENGTH, type RegisterQuery } from './queries';
import { parseRecord } from './records';

const UNKNOWN_TAXONOMY_ERROR = '14';

const resultsSchema = z.object({ results: z.array(z.unknown()).max(PAGE_LIMIT) });
/** The register reports validation errors with HTTP 200. */
const errorsSchema = z.object({
  Errors: z.tuple([z.object({ number: z.string().regex(/^\d{1,3}$/) })], z.unknown()),
});

export interface RegisterPage {
  /** Empty for a full page of a three- or four-digit prefix, which narrower queries replace. */
  providers: Provider[];
  isFull: boolean;
}

/** Parses a response body. Throws a `SourceError` for anything that is not a list of records. */
export function parsePage(body: unknown, query: RegisterQuery): RegisterPage {
  const results = resultsSchema.safeParse(body).data?.results;
  if (!results) {
    const errorNumber = errorsSchema.safeParse(body).data?.Errors[0].number;
    // The register's acceptance of the clinic term is unconfirmed. The other terms also find clinics.
    if (errorNumber === UNKNOWN_TAXONOMY_ERROR && query.term === CLINIC_TERM)
      return { providers: [], isFull: false };
    throw new SourceError(`Response has no results: errorNumber=${errorNumber ?? 'none'}`);
  }

  const isFull = results.length === PAGE_LIMIT;
  if (isFull && query.zipPrefix.length < ZIP_LENGTH) return { providers: [], isFull };

  const validRecords = results
    .map((result) => parseRecord(result, query.zipPrefix))
    .filter((record) => record !== null);
  // One invalid record is bad data. Several with no valid one mean that the schema changed.
  if (validRecords.length === 0 && results.length > 1) throw new SourceError('Response has no valid record');
  return { providers: validRecords.flat(), isFull };
}
