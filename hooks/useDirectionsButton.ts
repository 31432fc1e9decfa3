import { useTranslation } from 'react-i18next';
import { useExternalActions } from './useExternalActions';
import type { ListingSnapshot } from '@/domain/listing';

/** Returns the props of the Directions button, or null when the listing has no address to travel to. */
export function useDirectionsButton({ name, directionsAddress }: ListingSnapshot) {
  const { t } = useTranslation();
  const { openDirections } = useExternalActions();
  if (directionsAddress === null) return null;
  const label = t('listing.directions');
  return {
    icon: 'map',
    label,
    accessibilityLabel: t('common.labelledValue', { label, value: name }),
    onPress: () => openDirections(directionsAddress),
  } as const;
}
