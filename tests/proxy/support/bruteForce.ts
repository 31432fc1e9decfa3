// A second implementation of the search rules, over the raw stub data. It imports nothing from proxy/.
import { createHash } from 'node:crypto';
import { createLocatorRows } from '@/dev/fixtures/locatorRows';
import { getRegisterEntries } from '@/dev/fixtures/registerEntries';
import { toRegisterRecord } from '@/dev/fixtures/registerRecord';
import { calculateDistanceMi } from '@/domain/geo/distance';
import { findZipRecord, getZipRecords } from '@/domain/geo/zipTable';

const TERMS = [
  'Psychiatry',
  'Psych/Mental Health',
  'Psychologist',
  'Counselor',
  'Social Worker',
  'Marriage & Family Therapist',
  'Mental Health',
];
const KEPT_CODES = /^(2084P|363LP|103T[0CM]|101Y|1041C|106H|261QM)/;
const ADDICTION_CODES = /^(2084P0802X|101YA0400X)/;
const DEVELOPMENTAL_CODES = /^(2084P0005X|103TM1800X)/;
const PAYMENT_LABELS = {
  medicaid: 'Medicaid',
  medicare: 'Medicare',
  privateInsurance: 'Private health insurance',
  selfPay: 'Cash or self-payment',
  slidingFee: 'Sliding fee scale (fee is based on income and other factors)',
};
const LANGUAGE_LABELS = {
  es: 'Spanish',
  ko: 'Korean',
  asl: 'Sign language services for the deaf and hard of hearing',
};

function memoize(compute) {
  const values = new Map();
  return (key) => values.get(key) ?? values.set(key, compute(key)).get(key);
}

const getSites = memoize((stateCode) => {
  const sites = new Map();
  for (const row of createLocatorRows(stateCode)) {
    const key = [row.name1, row.name2, row.street1, row.zip]
      .map((part) => (part ?? '').toLowerCase().replace(/[^\p{L}\d]/gu, ''))
      .join('|');
    const site = sites.get(key) ?? {
      row,
      labels: new Set(),
      id: `loc-${createHash('sha256').update(key).digest('hex').slice(0, 16)}`,
    };
    row.services.flatMap(({ f3 }) => f3.split('; ')).forEach((label) => site.labels.add(label));
    if (site.row.latitude === null)
      site.row = { ...site.row, latitude: row.latitude, longitude: row.longitude };
    sites.set(key, site);
  }
  return [...sites.values()];
});

/** Returns the first 1,200 records of each term in a ZIP. */
const getRecords = memoize((zip) => {
  const entries = getRegisterEntries(zip.slice(0, 3)).filter((entry) =>
    entry.locations.some((location) => location.zip === zip),
  );
  const reachableEntries = TERMS.flatMap((term) =>
    entries
      .filter((entry) => entry.taxonomies.some(({ searchTexts }) => searchTexts.includes(term)))
      .filter((entry) => term !== 'Mental Health' || entry.givenName === null)
      .slice(0, 1200),
  );
  return [...new Set(reachableEntries)].map(toRegisterRecord);
});

/** Returns the ZIPs within one degree of latitude, which exceeds the largest radius. */
function getLatitudeBand({ lat }) {
  return getZipRecords().filter((record) => record.lat > lat - 1 && record.lat < lat + 1);
}

function getUrgentKind({ row, labels }) {
  if (row.name1.includes('Crisis Stab')) return 'stabilization';
  if (labels.has('Psychiatric emergency walk-in services')) return 'walkIn';
  return labels.has('Psychiatric emergency mobile/off-site services') ? 'mobileCrisis' : null;
}

/** Returns null when the site is excluded, and otherwise whether it is a confirmed match. */
function evaluateCareSite({ labels }, request) {
  const hasLabel = (pattern) => [...labels].some((label) => pattern.test(label));
  const isMentalHealth = labels.has('Mental health treatment');
  const isListed = {
    substanceUse: hasLabel(/^Substance use|^Detoxification|co-occurring/),
    ptsd: isMentalHealth && hasLabel(/trauma/),
    eatingDisorders: isMentalHealth && hasLabel(/eating/),
  };
  const isEligible = (concern) =>
    isListed[concern] || (isMentalHealth && !['substanceUse', 'eatingDisorders'].includes(concern));
  const hasChosenPayment = request.payments.some((payment) => labels.has(PAYMENT_LABELS[payment]));
  const hasAnyPayment = Object.values(PAYMENT_LABELS).some((label) => labels.has(label));
  if (
    !request.providerTypes.includes('clinic') ||
    !hasLabel(/outpatient/i) ||
    !request.concerns.some(isEligible)
  )
    return null;
  if (request.payments.length > 0 && hasAnyPayment && !hasChosenPayment) return null;
  if (request.flags.includes('minor') && !labels.has('Children/Adolescents')) return null;

  const checks = [];
  if (request.payments.length > 0) checks.push(hasChosenPayment);
  if (request.language in LANGUAGE_LABELS) checks.push(labels.has(LANGUAGE_LABELS[request.language]));
  if (request.concerns.some((concern) => concern in isListed))
    checks.push(request.concerns.some((concern) => isListed[concern]));
  return checks.length > 0 && checks.every(Boolean);
}

function getRestrictionKey({ labels }) {
  const hasChildren = labels.has('Children/Adolescents');
  const isAgeLimited = hasChildren
    ? !labels.has('Adults') && !labels.has('Seniors')
    : !labels.has('Young Adults');
  const sexBalance = labels.has('Female') - labels.has('Male');
  return [
    hasChildren,
    isAgeLimited,
    sexBalance,
    labels.has('U.S. Department of Veterans Affairs'),
    labels.has('Opioid use disorder clients only'),
  ].join();
}

function findLocatorCandidates(request) {
  const nearbyZips = getLatitudeBand(request).filter(
    (record) => calculateDistanceMi(request, record) <= request.radiusMi + 10,
  );
  return [...new Set(nearbyZips.map((record) => record.stateCode))].flatMap(getSites).flatMap((site) => {
    const { row } = site;
    const hasCoordinates = row.latitude !== null;
    const distanceMi = calculateDistanceMi(
      request,
      hasCoordinates ? { lat: Number(row.latitude), lon: Number(row.longitude) } : findZipRecord(row.zip),
    );
    if (distanceMi > request.radiusMi) return [];
    const kind = request.path === 'urgent' ? getUrgentKind(site) : 'clinic';
    const isConfirmed = request.path === 'urgent' ? false : evaluateCareSite(site, request);
    if (kind === null || isConfirmed === null) return [];
    const tier = hasCoordinates ? Number(!isConfirmed) : 2;
    const groupKey = ['locator', kind, row.phone.slice(0, 12), row.zip, getRestrictionKey(site)].join();
    return [{ id: site.id, tier, distanceMi, dataDate: new Date().toISOString().slice(0, 10), groupKey }];
  });
}

function isCodeEligible(code, concern) {
  if (ADDICTION_CODES.test(code)) return concern === 'substanceUse';
  if (DEVELOPMENTAL_CODES.test(code)) return concern === 'autism';
  if (concern === 'eatingDisorders') return /^(2084P|363LP|103TC0700X)/.test(code);
  if (concern === 'autism') return /^(2084P|103T)/.test(code);
  return concern !== 'substanceUse';
}

function findRegisterCandidates(request) {
  return getLatitudeBand(request).flatMap((zipRecord) => {
    const { zip } = zipRecord;
    const distanceMi = calculateDistanceMi(request, zipRecord);
    if (distanceMi > request.radiusMi) return [];
    return getRecords(zip).flatMap((record) => {
      const codes = record.taxonomies.map(({ code }) => code).filter((code) => KEPT_CODES.test(code));
      const individualKind = codes.some((code) => /^(2084P|363LP)/.test(code)) ? 'psychiatrist' : 'therapist';
      const kind = record.enumeration_type === 'NPI-2' ? 'clinic' : individualKind;
      if (!request.providerTypes.includes(kind)) return [];
      if (!codes.some((code) => request.concerns.some((concern) => isCodeEligible(code, concern)))) return [];
      const office = [...record.addresses, ...record.practiceLocations].find(
        (address) => address.address_purpose === 'LOCATION' && address.postal_code.startsWith(zip),
      );
      const groupKey = ['register', kind, office.telephone_number, zip].join();
      return [
        {
          id: `npi-${record.number}-${zip}`,
          tier: 1,
          distanceMi,
          dataDate: record.basic.last_updated,
          groupKey,
        },
      ];
    });
  });
}

/** Returns every listing of a search, in order, with the fields that the search computes. */
export function searchByBruteForce(request) {
  const candidates = [
    ...findLocatorCandidates(request),
    ...(request.path === 'care' ? findRegisterCandidates(request) : []),
  ];
  const compareText = (a, b) => Number(a > b) - Number(a < b);
  candidates.sort(
    (a, b) =>
      a.tier - b.tier ||
      a.distanceMi - b.distanceMi ||
      compareText(b.dataDate, a.dataDate) ||
      compareText(a.id, b.id),
  );

  const listings = new Map();
  for (const { id, tier, distanceMi, groupKey } of candidates) {
    const listing = listings.get(groupKey) ?? {
      id,
      distanceMi: tier === 2 ? null : distanceMi,
      isConfirmedMatch: tier === 0,
      sharedPhoneCount: -1,
    };
    listing.sharedPhoneCount += 1;
    listings.set(groupKey, listing);
  }
  return [...listings.values()];
}
