import { differenceInCalendarDays, formatISO, parseISO } from 'date-fns';
import { calculateChecksum, type Content } from './content';
import { formatWrittenHours } from './writtenHours';
import { CHANNELS, type CrisisLine } from '@/domain/lines/crisisLine';
import { formatPhoneNumber } from '@/domain/phoneNumber';

export const MAX_VERIFICATION_AGE_DAYS = 180;

const VERIFIED_FIELDS = [
  'phone',
  'phoneMenuKey',
  'alternatePhones',
  'tty',
  'sms',
  'smsKeyword',
  'chatUrl',
  'spanishAccess',
  'hours',
  'schedules',
  'verifiedSourceUrl',
] as const;

export function formatDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

/** Lists the details of `line` that a person compares with the official page. */
export function listVerifiedDetails(line: CrisisLine): string[] {
  const { spanishAccess, schedules } = line;
  const details: [label: string, value: string | null | undefined][] = [
    ['Phone number', line.phone],
    ['Phone menu key', line.phoneMenuKey],
    ...line.alternatePhones.map((number): [string, string] => ['Other phone number', number]),
    ['TTY number', line.tty],
    ['Text number', line.sms],
    ['Text keyword', line.smsKeyword],
    ['Chat page', line.chatUrl],
    ['Spanish phone menu key', spanishAccess?.phoneMenuKey],
    ['Spanish text keyword', spanishAccess?.smsKeyword],
    ['Spanish chat page', spanishAccess?.chatUrl],
    ...CHANNELS.map((channel): [string, string | null] => [
      `Hours for ${channel}`,
      schedules[channel] && formatWrittenHours(schedules[channel]),
    ]),
    ['Hours', CHANNELS.some((channel) => schedules[channel]) ? null : line.hours],
  ];
  return details.flatMap(([label, value]) => (value ? [`${label}: ${formatPhoneNumber(value)}`] : []));
}

function calculateLineChecksum(line: CrisisLine): string {
  return calculateChecksum(VERIFIED_FIELDS.map((field) => line[field]));
}

export function isVerificationExpired(line: CrisisLine, now: Date): boolean {
  const ageDays = differenceInCalendarDays(now, parseISO(line.verifiedAt));
  return line.verificationStatus === 'verified' && ageDays > MAX_VERIFICATION_AGE_DAYS;
}

/** Returns the lines that are marked verified although no person confirmed their current details. */
export function findEditedLines({ bundle, state }: Content): CrisisLine[] {
  return bundle.lines.filter(
    (line) =>
      line.verificationStatus === 'verified' &&
      state.verifiedChecksums[line.id] !== calculateLineChecksum(line),
  );
}

/** Sets the status and date of the line that has the id of `line`, and records or removes the checksum of `line`. */
export function setVerificationStatus(
  content: Content,
  line: CrisisLine,
  verificationStatus: CrisisLine['verificationStatus'],
  now: Date,
): Content {
  const lines = content.bundle.lines.map((current) =>
    current.id === line.id ? { ...current, verificationStatus, verifiedAt: formatDate(now) } : current,
  );
  const { [line.id]: previousChecksum, ...verifiedChecksums } = content.state.verifiedChecksums;
  if (verificationStatus === 'verified') {
    verifiedChecksums[line.id] = calculateLineChecksum(line);
  }
  return { ...content, bundle: { ...content.bundle, lines }, state: { ...content.state, verifiedChecksums } };
}

export function resetEditedLines(content: Content, now: Date): Content {
  return findEditedLines(content).reduce(
    (current, line) => setVerificationStatus(current, line, 'unverified', now),
    content,
  );
}
