import { createContext, use } from 'react';
import type { Accent } from '@/styles/colors';

export const AccentContext = createContext<Accent>('lifeline');

/** Returns the accent of the nearest screen or card. */
export function useAccent(): Accent {
  return use(AccentContext);
}
