import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { classifyLocationQuery, findLocations, type SearchLocation } from '@/domain/geo';
import type { SelectedLocation } from '@/domain/searchCriteria';
import { requestDeviceLocation, type DeviceLocationError } from '@/services/deviceLocation';

type LocationError = DeviceLocationError | 'unknownZip' | 'unknownCity' | 'ambiguous' | 'missing';

interface LocationInputState {
  locationQuery: string;
  suggestions: SearchLocation[];
  error: LocationError | null;
  isLocating: boolean;
}

const EMPTY_STATE: LocationInputState = {
  locationQuery: '',
  suggestions: [],
  error: null,
  isLocating: false,
};

function getNoMatchError(locationQuery: string): LocationError | null {
  const queryKind = classifyLocationQuery(locationQuery);
  if (queryKind === 'empty') return null;
  return queryKind === 'city' ? 'unknownCity' : 'unknownZip';
}

/** The state of the location field. `onChange` receives null while the typed text is unresolved. */
export function useLocationInput(
  location: SelectedLocation | null,
  onChange: (location: SelectedLocation | null) => void,
) {
  const [state, setState] = useState({ ...EMPTY_STATE, locationQuery: location?.label ?? '' });
  // Incremented by each input and on unmount, so that a late device position is discarded.
  const inputRevision = useRef(0);

  useEffect(
    () => () => {
      inputRevision.current += 1;
    },
    [],
  );

  function applyInput(nextState: Partial<LocationInputState>, nextLocation: SelectedLocation | null): void {
    inputRevision.current += 1;
    setState({ ...EMPTY_STATE, ...nextState });
    if (nextLocation !== location) onChange(nextLocation);
  }

  function selectLocation(nextLocation: SelectedLocation): void {
    applyInput({ locationQuery: nextLocation.label ?? '' }, nextLocation);
    Keyboard.dismiss();
  }

  function changeQuery(locationQuery: string): void {
    const suggestions = findLocations(locationQuery);
    const [bestMatch, secondMatch] = suggestions;
    // A ZIP has a second match when it conflicts with the typed state. The user then chooses.
    if (bestMatch && !secondMatch && classifyLocationQuery(locationQuery) === 'zip') {
      selectLocation(bestMatch);
      return;
    }
    applyInput(
      { locationQuery, suggestions, error: bestMatch ? null : getNoMatchError(locationQuery) },
      null,
    );
  }

  /** Returns the selected location or the only suggestion. Otherwise shows the cause and returns null. */
  function confirmLocation(): SelectedLocation | null {
    if (location !== null) return location;
    const [bestMatch, secondMatch] = state.suggestions;
    if (bestMatch && !secondMatch) {
      selectLocation(bestMatch);
      return bestMatch;
    }
    setState({ ...state, error: bestMatch ? 'ambiguous' : (state.error ?? 'missing') });
    return null;
  }

  async function locateDevice(): Promise<void> {
    applyInput({ isLocating: true }, null);
    const revision = inputRevision.current;
    const result = await requestDeviceLocation();
    if (revision !== inputRevision.current) return;
    setState({ ...EMPTY_STATE, error: result.error });
    if (result.location !== null) onChange(result.location);
  }

  return {
    ...state,
    isDeviceLocation: location?.label === null,
    changeQuery,
    selectLocation,
    confirmLocation,
    locateDevice: () => void locateDevice(),
  };
}

export type LocationInput = ReturnType<typeof useLocationInput>;
