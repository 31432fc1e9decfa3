import { z } from 'zod';
import { SourceError, type SourceClient } from '../sourceClient';
import { toFacility, type Facility } from './facility';
import type { Region } from './regions';
import { mergeRows, type Site } from './rows';

const MAX_PAGE_SIZE = 2000;
/** The largest state has a few pages. The bound keeps a faulty response from exhausting memory. */
const MAX_PAGE_COUNT = 50;

const pageSchema = z
  .object({
    totalPages: z.int().min(0).max(MAX_PAGE_COUNT),
    recordCount: z.int().min(0),
    rows: z
      .array(z.unknown())
      .nullish()
      .transform((rows) => rows ?? []),
  })
  .refine(({ recordCount, rows }) => recordCount === 0 || rows.length > 0);

/** Fetches every page of a region. Throws a `SourceError` rather than return incomplete data. */
export async function fetchRegion(client: SourceClient, region: Region): Promise<Facility[]> {
  const sites = new Map<string, Site>();
  let rowCount = 0;
  let totalPages = 1;
  for (let page = 1; page <= totalPages; page += 1) {
    const body = await client.fetchJson({
      ...region.areaParams,
      sType: 'both',
      pageSize: MAX_PAGE_SIZE,
      page,
    });
    const parsedPage = pageSchema.safeParse(body);
    if (!parsedPage.success || (page > 1 && parsedPage.data.rows.length === 0)) {
      throw new SourceError(`Response has an unexpected envelope: page=${page}`);
    }
    mergeRows(parsedPage.data.rows, sites);
    rowCount += parsedPage.data.rows.length;
    totalPages = parsedPage.data.totalPages;
  }

  // A territory can have no facility. A state cannot: the locator answers a wrong query with zero rows.
  if (rowCount === 0 && region.isTerritory) return [];
  const dataDate = new Date().toISOString().slice(0, 10);
  const facilities = [...sites.values()]
    .filter((site) => site.codes.size > 0)
    .map((site) => toFacility(site, dataDate))
    .filter((facility) => facility !== null);
  if (facilities.length === 0) throw new SourceError(`Response has no usable row: rowCount=${rowCount}`);
  return facilities;
}
