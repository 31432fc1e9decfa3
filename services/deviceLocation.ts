import * as Location from 'expo-location';
import { resolveStateCode } from '@/domain/geo';
import type { SelectedLocation } from '@/domain/searchCriteria';
import { raceWithTimeout } from '@/utils/timeout';

const POSITION_TIMEOUT_MS = 8000;
const COORDINATE_DECIMALS = 3;

export type DeviceLocationError = 'denied' | 'unavailable' | 'outsideCoverage';

type DeviceLocationResult =
  { location: SelectedLocation; error: null } | { location: null; error: DeviceLocationError };

function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}

/** Requests the permission and one position. Call it only from a user's tap. Never rejects. */
export async function requestDeviceLocation(): Promise<DeviceLocationResult> {
  try {
    const permission = await Location.requestForegroundPermissionsAsync();
    if (!permission.granted || !(await Location.hasServicesEnabledAsync()))
      return { location: null, error: 'denied' };

    const position = await raceWithTimeout(
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
      POSITION_TIMEOUT_MS,
    );
    if (position === null) return { location: null, error: 'unavailable' };

    const coordinates = {
      lat: roundCoordinate(position.coords.latitude),
      lon: roundCoordinate(position.coords.longitude),
    };
    const stateCode = resolveStateCode(coordinates);
    if (stateCode === null) return { location: null, error: 'outsideCoverage' };
    return { location: { ...coordinates, stateCode, label: null }, error: null };
  } catch {
    return { location: null, error: 'unavailable' };
  }
}
