import { STATE_NAMES } from '@/domain/geo/states';
import { getZipRecords } from '@/domain/geo/zipTable';

/** The locator's own state IDs, from its developer guide. They are not FIPS codes and omit territories. */
// prettier-ignore
export const LOCATOR_STATE_IDS: Record<string, number> = {
  ME: 1, MI: 2, MA: 3, MT: 4, NY: 5, NC: 6, OH: 7, PA: 8, RI: 9, TN: 10, TX: 11, NV: 12, NJ: 13, UT: 14,
  WA: 15, WI: 16, MD: 18, AL: 19, AK: 20, AZ: 21, AR: 22, CA: 23, CO: 24, CT: 25, DE: 26, DC: 27, FL: 28,
  GA: 29, HI: 30, ID: 31, IL: 32, IN: 33, IA: 34, KS: 35, KY: 36, LA: 37, MN: 38, MS: 39, MO: 40, NE: 41,
  NH: 42, NM: 43, ND: 44, OK: 45, OR: 46, SC: 47, SD: 48, VT: 49, VA: 50, WV: 51, WY: 52,
};

/** Reaches all of any territory from any point in it. */
const TERRITORY_RADIUS_METERS = 300_000;

/** A state, DC or a territory: the unit in which locator data is fetched. */
export interface Region {
  stateCode: string;
  isTerritory: boolean;
  /** The query parameters that select the region. They never depend on a search. */
  areaParams: { sAddr: string; limitType: number; limitValue: number };
}

function createRegion(stateCode: string): Region {
  const fixedPoint = getZipRecords().find((record) => record.stateCode === stateCode);
  if (!fixedPoint) throw new Error(`ZIP table has no record for stateCode=${stateCode}`);
  const sAddr = `${fixedPoint.lat.toFixed(2)},${fixedPoint.lon.toFixed(2)}`;
  const stateId = LOCATOR_STATE_IDS[stateCode];
  return stateId === undefined
    ? {
        stateCode,
        isTerritory: true,
        areaParams: { sAddr, limitType: 2, limitValue: TERRITORY_RADIUS_METERS },
      }
    : { stateCode, isTerritory: false, areaParams: { sAddr, limitType: 0, limitValue: stateId } };
}

export const REGIONS = Object.keys(STATE_NAMES).map(createRegion);
