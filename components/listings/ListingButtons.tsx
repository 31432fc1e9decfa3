import { useTranslation } from 'react-i18next';
import { TabletNumber } from '@/components/crisis/TabletNumber';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { InlineNote } from '@/components/ui/InlineNote';
import type { ListingSnapshot } from '@/domain/listing';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useContactButtons } from '@/hooks/useContactButtons';
import { useDirectionsButton } from '@/hooks/useDirectionsButton';

export function ListingButtons({ listing }: { listing: ListingSnapshot }) {
  const { t } = useTranslation();
  const callButton = useContactButtons().buildCallButton(listing, listing.name);
  const directionsButton = useDirectionsButton(listing);
  return (
    <>
      {listing.phoneExtension !== null && (
        <InlineNote
          icon="phoneOutline"
          color="body"
          message={t('contact.askForExtension', { extension: listing.phoneExtension })}
        />
      )}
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
