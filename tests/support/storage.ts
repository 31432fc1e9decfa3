import AsyncStorage from '@react-native-async-storage/async-storage';

export const READ_METHODS = ['getItem', 'getAllKeys'];
export const WRITE_METHODS = ['setItem', 'removeItem', 'multiRemove'];

const originalMethods = Object.fromEntries(
  [...READ_METHODS, ...WRITE_METHODS].map((name) => [name, AsyncStorage[name]]),
);

export function failStorage(methodNames) {
  for (const name of methodNames) {
    AsyncStorage[name] = () => Promise.reject(new Error(`Storage failed: method=${name}`));
  }
}

export function hangStorage(methodNames) {
  for (const name of methodNames) AsyncStorage[name] = () => new Promise(() => undefined);
}

export function restoreStorage() {
  Object.assign(AsyncStorage, originalMethods);
}

/** Returns every stored value by its key, also while storage fails for the app. */
export async function readStorage() {
  return Object.fromEntries(await AsyncStorage.multiGet(await originalMethods.getAllKeys()));
}

export async function readStoredItems() {
  return Object.entries(await readStorage())
    .filter(([key]) => key.startsWith('saved/'))
    .map(([, json]) => JSON.parse(json).item);
}
