import type { PropsWithChildren } from 'react';
import { ListingButtons } from './ListingButtons';
import { ListingNotes } from './ListingNotes';
import { ListingSummaryRow } from './ListingSummaryRow';
import { ListingTags } from './ListingTags';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { CardLink } from '@/components/ui/CardLink';
import type { ServiceLanguage } from '@/domain/enums';
import { useListingLabels } from '@/hooks/useListingLabels';
import { useOpenListing } from '@/hooks/useOpenListing';
import type { SelectedListing } from '@/hooks/useSearchSession';

interface ListingCardProps extends PropsWithChildren<SelectedListing> {
  requestedLanguage?: ServiceLanguage | '';
  isAccented?: boolean;
}

/** `children` render at the bottom of the card. */
export function ListingCard({
  listing,
  notes,
  requestedLanguage = '',
  isAccented,
  children,
}: ListingCardProps) {
  const { formatSource } = useListingLabels();
  const openListing = useOpenListing();
  return (
    <Card testID="listing-card" isAccented={isAccented}>
      <ListingSummaryRow listing={listing} />
      <CardLink
        name={listing.name}
        description={listing.address}
        isDescriptionLtr
        onPress={() => openListing({ listing, notes })}
      />
      <ListingNotes listing={listing} notes={notes} />
      <ListingTags listing={listing} requestedLanguage={requestedLanguage} />
      <ListingButtons listing={listing} />
      <Caption>{formatSource(listing)}</Caption>
      {children}
    </Card>
  );
}
