import { Redirect } from 'expo-router';
import { ListingDetailScreen } from '@/components/listings/ListingDetailScreen';
import { useSearchSession } from '@/hooks/useSearchSession';

export default function ListingRoute() {
  const { selectedListing } = useSearchSession();
  return selectedListing === null ? <Redirect href="/" /> : <ListingDetailScreen {...selectedListing} />;
}
