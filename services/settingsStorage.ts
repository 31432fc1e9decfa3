import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { LOCALES, type Locale } from '@/domain/enums';

const FORMAT_VERSION = 1;

interface Settings {
  uiLanguage: Locale;
  bundleVersion: number;
}

const valueSchemas: { [Name in keyof Settings]: z.ZodType<Settings[Name]> } = {
  uiLanguage: z.enum(LOCALES),
  bundleVersion: z.int(),
};

const recordSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), value: z.unknown() });

/** Each setting has its own key, so that writing one never overwrites another. */
function getStorageKey(name: keyof Settings): string {
  return `settings/${name}`;
}

/** Returns null when the setting is absent or unreadable. Never rejects. */
export async function readSetting<Name extends keyof Settings>(name: Name): Promise<Settings[Name] | null> {
  try {
    const json = await AsyncStorage.getItem(getStorageKey(name));
    return json === null ? null : valueSchemas[name].parse(recordSchema.parse(JSON.parse(json)).value);
  } catch {
    return null;
  }
}

export async function writeSetting<Name extends keyof Settings>(
  name: Name,
  value: Settings[Name],
): Promise<void> {
  await AsyncStorage.setItem(getStorageKey(name), JSON.stringify({ formatVersion: FORMAT_VERSION, value }));
}
