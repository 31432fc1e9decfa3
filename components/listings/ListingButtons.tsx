import { TabletNumber } from '@/components/crisis/TabletNumber';
import { ButtonRow } from '@/components/ui/ButtonRow';
import type { ListingSnapshot } from '@/domain/listing';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useContactButtons } from '@/hooks/useContactButtons';
import { useDirectionsButton } from '@/hooks/useDirectionsButton';

export function ListingButtons({ listing }: { listing: ListingSnapshot }) {
  const callButton = useContactButtons().buildCallButton(listing, listing.name);
  const directionsButton = useDirectionsButton(listing);
  return (
    <>
      <ButtonRow
        buttons={[
          { ...callButton, isFilled: true, label: formatPhoneNumber(listing.phone) },
          directionsButton,
        ]}
      />
      <TabletNumber phone={listing.phone} />
    </>
  );
}
