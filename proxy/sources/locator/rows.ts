import { z } from 'zod';
import { parsePhone } from '../phone';
import { sourceTextSchema } from '../text';
import { parseServiceCodes, type ServiceCode } from './serviceCodes';
import type { Coordinates } from '@/domain/geo/distance';

/** A coordinate arrives as a string. Null, empty, zero and out-of-range values all become null. */
function createCoordinateSchema(maxDegrees: number) {
  return z
    .unknown()
    .optional()
    .transform((value) => {
      const degrees = typeof value === 'string' || typeof value === 'number' ? Number(value) : 0;
      return degrees !== 0 && Math.abs(degrees) <= maxDegrees ? degrees : null;
    });
}

const rowSchema = z.object({
  name1: sourceTextSchema.pipe(z.string().min(1)),
  name2: sourceTextSchema,
  street1: sourceTextSchema,
  street2: sourceTextSchema,
  city: sourceTextSchema,
  state: z.string().regex(/^[A-Z]{2}$/),
  zip: z.string().regex(/^\d{5}/),
  phone: sourceTextSchema,
  intake1: sourceTextSchema,
  latitude: createCoordinateSchema(90),
  longitude: createCoordinateSchema(180),
  services: z.array(z.object({ f2: z.string(), f3: z.string().nullable() })).nullish(),
});

/** One physical site. The locator has a row for each of its facility types. */
export interface Site {
  mergeKey: string;
  nameLines: [string, string];
  streetLines: string[];
  city: string;
  stateCode: string;
  zip: string;
  phone: ReturnType<typeof parsePhone>;
  coordinates: Coordinates | null;
  codes: Set<ServiceCode>;
}

function toSite(row: z.infer<typeof rowSchema>): Site {
  const zip = row.zip.slice(0, 5);
  const { latitude: lat, longitude: lon } = row;
  return {
    mergeKey: [row.name1, row.name2, row.street1, zip]
      .map((part) => part.toLowerCase().replace(/[^\p{L}\d]/gu, ''))
      .join('|'),
    nameLines: [row.name1, row.name2],
    streetLines: [row.street1, row.street2],
    city: row.city,
    stateCode: row.state,
    zip,
    phone: parsePhone(row.phone) ?? parsePhone(row.intake1),
    coordinates: lat === null || lon === null ? null : { lat, lon },
    codes: new Set(row.services?.flatMap(({ f2, f3 }) => parseServiceCodes(f2, f3 ?? ''))),
  };
}

/** Adds each valid row to `sites`, merging it with an earlier row of the same site. Skips invalid rows. */
export function mergeRows(rows: unknown[], sites: Map<string, Site>): void {
  for (const row of rows) {
    const parsedRow = rowSchema.safeParse(row);
    if (!parsedRow.success) continue;
    const site = toSite(parsedRow.data);
    const existingSite = sites.get(site.mergeKey);
    if (!existingSite) {
      sites.set(site.mergeKey, site);
      continue;
    }
    existingSite.phone ??= site.phone;
    existingSite.coordinates ??= site.coordinates;
    for (const code of site.codes) existingSite.codes.add(code);
  }
}
