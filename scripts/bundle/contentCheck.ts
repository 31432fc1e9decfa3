import { calculateChecksum, type Content } from './content';
import { ContentError } from './contentError';
import { formatFault } from './faults';
import { findLineIssues } from './lineRules';
import {
  findMarkupIssues,
  findMissingTranslations,
  findTranslationIssues,
  findUnusedKeys,
} from './translationRules';
import { findEditedLines, isVerificationExpired, MAX_VERIFICATION_AGE_DAYS } from './verification';
import { REFERRAL_LINE_ID } from '@/constants/hotlines';
import { MAX_BUNDLE_BYTES } from '@/domain/lines/bundle';
import type { BundleIssue } from '@/domain/lines/bundleRules';

interface Warning {
  title: string;
  items: string[];
  /** True when `--require-verified` fails on this warning. */
  blocksRelease: boolean;
}

function findFileIssues({ bundle, manifest, bundleFile }: Content): BundleIssue[] {
  const issues: BundleIssue[] = [];
  if (manifest.version !== bundle.version) {
    const message = `differs from version ${manifest.version} in manifest.json; run bundle:publish`;
    issues.push({ path: ['version'], message });
  }
  if (bundleFile.byteCount > MAX_BUNDLE_BYTES) {
    const message = `the file has ${bundleFile.byteCount} bytes, and phones accept ${MAX_BUNDLE_BYTES} at most`;
    issues.push({ path: [], message });
  }
  if (!bundle.lines.some((line) => line.id === REFERRAL_LINE_ID)) {
    const message = `expected a line with id "${REFERRAL_LINE_ID}", which the app offers when a search fails`;
    issues.push({ path: ['lines'], message });
  }
  return issues;
}

function findVerificationIssues(content: Content): BundleIssue[] {
  return findEditedLines(content).map((line) => ({
    path: ['lines', content.bundle.lines.indexOf(line), 'verificationStatus'],
    message:
      'marked verified, but no person confirmed its current details; run bundle:verify or bundle:publish',
  }));
}

/** Throws a `ContentError` with every fault of `content`, which has already passed schema validation. */
export function assertNoFaults(content: Content): void {
  const faults = [
    ...findFileIssues(content),
    ...findLineIssues(content.bundle.lines),
    ...findVerificationIssues(content),
    ...findMarkupIssues(content.bundle),
    ...findTranslationIssues(content.bundle),
  ].map((issue) => formatFault(content.bundleFile, issue));
  if (faults.length > 0) {
    // Lines that share a text report the same fault.
    throw new ContentError([...new Set(faults)]);
  }
}

/** Returns what needs a curator's attention but never blocks publishing. */
export function findWarnings({ bundle, state }: Content, now: Date): Warning[] {
  const isPublished = calculateChecksum(bundle) === state.publishedChecksum;
  const warnings = [
    {
      title: 'Not verified by a person',
      items: bundle.lines.filter((line) => line.verificationStatus === 'unverified').map((line) => line.id),
      blocksRelease: true,
    },
    {
      title: `Verified more than ${MAX_VERIFICATION_AGE_DAYS} days ago`,
      items: bundle.lines
        .filter((line) => isVerificationExpired(line, now))
        .map((line) => `${line.id} (${line.verifiedAt})`),
      blocksRelease: true,
    },
    {
      title: 'Missing translations, shown in English',
      items: [...findMissingTranslations(bundle)].map(([key, locales]) => `${key}: ${locales.join(', ')}`),
      blocksRelease: false,
    },
    { title: 'Text that no line uses', items: findUnusedKeys(bundle), blocksRelease: false },
    {
      title: 'Unpublished changes',
      items: isPublished ? [] : [`The bundle changed after version ${bundle.version}. Run bundle:publish.`],
      blocksRelease: true,
    },
  ];
  return warnings.filter(({ items }) => items.length > 0);
}

export function formatWarning({ title, items }: Warning): string {
  return [`${title} (${items.length}):`, ...items].join('\n  ');
}
