import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { z } from 'zod';
import { ContentError } from './contentError';
import type { JsonFile } from './jsonFile';
import type { BundleIssue } from '@/domain/lines/bundleRules';

const VOICE_FIELDS: PropertyKey[] = ['phone', 'alternatePhones', 'tty'];

export function isObject(value: unknown): value is Record<PropertyKey, unknown> {
  return typeof value === 'object' && value !== null;
}

function getValue(root: unknown, path: PropertyKey[]): unknown {
  return path.reduce((value, key) => (isObject(value) ? value[key] : undefined), root);
}

/** Names a field of a crisis line by the line's id, and any other field by its path. */
function formatField(root: unknown, path: PropertyKey[]): string {
  const lineId = path[0] === 'lines' ? getValue(root, [...path.slice(0, 2), 'id']) : undefined;
  return typeof lineId === 'string' ? `${lineId}, ${path.slice(2).join('.')}` : path.join('.') || 'top level';
}

/** Returns "<file name>:<line number>: <line id>, <field>: <message>". */
export function formatFault(file: JsonFile, { path, message }: BundleIssue): string {
  return `${file.getLocation(path)}: ${formatField(file.value, path)}: ${message}`;
}

function getNumberHint(field: PropertyKey, value: string): string {
  if (VOICE_FIELDS.includes(field) && /^\d{5,6}$/.test(value)) {
    return '; this short code accepts only SMS';
  }
  const number = parsePhoneNumberFromString(value, { defaultCountry: 'US', extract: false });
  if (![...VOICE_FIELDS, 'sms'].includes(field) || !number?.isValid() || number.ext) {
    return '';
  }
  return number.number === value ? '' : `; write "${number.number}"`;
}

function describeActualValue(path: PropertyKey[], value: unknown): string {
  if (value === undefined) {
    return ' (the field is missing)';
  }
  if (isObject(value)) {
    return '';
  }
  const isNumberLike = typeof value === 'string' || typeof value === 'number';
  return ` (found ${JSON.stringify(value)}${isNumberLike ? getNumberHint(path[2] ?? '', String(value)) : ''})`;
}

/** Replaces a union's issue with the issues inside its object alternative, which name the exact field. */
function expandIssue(issue: z.core.$ZodIssue): BundleIssue[] {
  const nestedIssues = issue.code === 'invalid_union' ? issue.errors.flat() : [];
  const fieldIssues = nestedIssues
    .filter(({ path }) => path.length > 0)
    .map(({ path, message }) => ({ path: [...issue.path, ...path], message }));
  return fieldIssues.length > 0 ? fieldIssues : [issue];
}

/** The app ignores an unknown field, so a misspelled one would have no effect and no symptom. */
function findUnknownFields(input: unknown, output: unknown, path: PropertyKey[] = []): BundleIssue[] {
  if (!isObject(input) || !isObject(output)) {
    return [];
  }
  return Object.keys(input).flatMap((key) => {
    const fieldPath = [...path, Array.isArray(input) ? Number(key) : key];
    return Object.hasOwn(output, key)
      ? findUnknownFields(input[key], output[key], fieldPath)
      : [{ path: fieldPath, message: 'unknown field; correct its spelling or delete it' }];
  });
}

/** Returns the validated value of `file`, or throws a `ContentError` with one fault for each invalid field. */
export function validateFile<Value>(file: JsonFile, schema: z.ZodType<Value>): Value {
  const result = schema.safeParse(file.value);
  const issues = result.success
    ? findUnknownFields(file.value, result.data)
    : result.error.issues.flatMap(expandIssue).map(({ path, message }) => ({
        path,
        message: message + describeActualValue(path, getValue(file.value, path)),
      }));
  if (!result.success || issues.length > 0) {
    throw new ContentError(issues.map((issue) => formatFault(file, issue)));
  }
  return result.data;
}
