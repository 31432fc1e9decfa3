import { z } from 'zod';
import { AUDIENCE_FLAGS, CONCERNS, LOCALES, SITUATIONS } from '../enums';

export const CHANNELS = ['call', 'text', 'chat'] as const;
export type Channel = (typeof CHANNELS)[number];

/** The field of a line that holds the number or URL of each channel. */
const CHANNEL_FIELDS = { call: 'phone', text: 'sms', chat: 'chatUrl' } as const;

/** Indexed like `Date.prototype.getDay`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export const TIME_ZONES = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
  'America/Puerto_Rico',
] as const;
export type TimeZone = (typeof TIME_ZONES)[number];

/** A mismatch aborts validation, so that the rules across fields only see well-formed values. */
function createPatternSchema(pattern: RegExp, expectedFormat: string) {
  const error = `expected ${expectedFormat}`;
  return z.string({ error }).regex(pattern, { error, abort: true });
}

/** Accepts a North American number in E.164 format, or a short code that matches `shortCodePattern`. */
function createNumberSchema(shortCodePattern: RegExp, shortCodeDescription: string) {
  return createPatternSchema(
    new RegExp(`^(\\+1[2-9]\\d{2}[2-9]\\d{6}|${shortCodePattern.source})$`),
    `+1 and ten digits in double quotes, or ${shortCodeDescription}`,
  );
}

const voiceNumberSchema = createNumberSchema(/988|211/, '"988" or "211"');
const ttyNumberSchema = createNumberSchema(/711/, '"711"');
const smsNumberSchema = createNumberSchema(/988|[2-9]\d{4,5}/, '"988" or a short code of five or six digits');
const menuKeySchema = createPatternSchema(/^\d$/, 'one digit in double quotes');
const keywordSchema = createPatternSchema(/^[A-Za-z\d]+$/, 'one word of letters and digits');
const httpsUrlSchema = createPatternSchema(
  /^https:\/\/([a-z\d-]+\.)+[a-z]{2,}([/?#][!-~]*)?$/,
  'a URL that starts with https://, with a lowercase host name and no spaces',
);
const textKeySchema = createPatternSchema(/^[a-z\d-]+\.[a-z]+$/, 'a text key such as "my-line.name"');
export const dateSchema = z.iso.date({ error: 'expected a date in YYYY-MM-DD format' });
export const textSchema = createPatternSchema(/\S/, 'text that is not empty');

/** When `closes` is earlier than `opens`, the interval ends on the next day. */
const intervalSchema = z
  .object({
    days: z.array(z.enum(WEEKDAYS)).min(1),
    opens: createPatternSchema(/^([01]\d|2[0-3]):[0-5]\d$/, 'a time from "00:00" to "23:59"'),
    closes: createPatternSchema(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'a time from "00:00" to "24:00"'),
  })
  .refine(({ opens, closes }) => opens !== closes, {
    path: ['closes'],
    error: 'expected a time other than opens; a full day is "00:00" to "24:00"',
  });

const weeklyScheduleSchema = z.object({
  timeZone: z.enum(TIME_ZONES),
  intervals: z.array(intervalSchema).min(1),
});

const scheduleSchema = z.union([z.literal('24/7'), weeklyScheduleSchema], {
  error: 'expected "24/7", null, or an object with timeZone and intervals',
});

export const crisisLineSchema = z
  .object({
    id: createPatternSchema(/^[a-z\d-]+$/, 'lowercase letters, digits and hyphens'),
    nameKey: textKeySchema,
    descriptionKey: textKeySchema,
    eligibilityKey: textKeySchema.nullable(),
    category: z.enum(['crisis', 'peer', 'information', 'poison']),
    phone: voiceNumberSchema.nullable(),
    /** Shown as text and never dialed. */
    phoneMenuKey: menuKeySchema.nullable(),
    alternatePhones: z.array(voiceNumberSchema),
    tty: ttyNumberSchema.nullable(),
    sms: smsNumberSchema.nullable(),
    smsKeyword: keywordSchema.nullable(),
    chatUrl: httpsUrlSchema.nullable(),
    spanishAccess: z
      .object({
        phoneMenuKey: menuKeySchema.nullable(),
        smsKeyword: keywordSchema.nullable(),
        chatUrl: httpsUrlSchema.nullable(),
      })
      .nullable(),
    hasInterpreters: z.boolean(),
    audiences: z.array(z.enum(['all', ...AUDIENCE_FLAGS])).min(1),
    /** Empty for a line that the urgent path does not list. */
    situations: z.array(z.enum(SITUATIONS)),
    concerns: z.array(z.enum(CONCERNS)),
    /** Empty for a national line. */
    states: z.array(createPatternSchema(/^[A-Z]{2}$/, 'a two-letter state code in uppercase')),
    /** The hours of the primary channel, written in English. */
    hours: textSchema,
    /** Null when the line lacks the channel or its hours are unconfirmed. */
    schedules: z.object({
      call: scheduleSchema.nullable(),
      text: scheduleSchema.nullable(),
      chat: scheduleSchema.nullable(),
    }),
    /** Empty when unconfirmed. */
    languages: z.array(z.enum(LOCALES)),
    verificationStatus: z.enum(['unverified', 'verified']),
    /** For an unverified line, the date on which its data was compiled. */
    verifiedAt: dateSchema,
    verifiedSourceUrl: httpsUrlSchema,
  })
  .superRefine((line, context) => {
    if (CHANNELS.every((channel) => line[CHANNEL_FIELDS[channel]] === null)) {
      context.addIssue({
        code: 'custom',
        path: ['phone'],
        message: 'expected one of phone, sms and chatUrl',
      });
    }
    for (const channel of CHANNELS) {
      if (line[CHANNEL_FIELDS[channel]] === null && line.schedules[channel] !== null) {
        const message = `expected null, because ${CHANNEL_FIELDS[channel]} is null`;
        context.addIssue({ code: 'custom', path: ['schedules', channel], message });
      }
    }
  });

export type CrisisLine = z.infer<typeof crisisLineSchema>;
export type WeeklySchedule = z.infer<typeof weeklyScheduleSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
