import { useTranslation } from 'react-i18next';
import { DetailList } from '@/components/ui/DetailList';
import type { ListingSnapshot } from '@/domain/listing';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useListingLabels } from '@/hooks/useListingLabels';
import { joinParts } from '@/utils/text';

export function ListingDetails({ listing }: { listing: ListingSnapshot }) {
  const { t } = useTranslation();
  const { formatLanguages } = useListingLabels();
  const phone = formatPhoneNumber(listing.phone);
  const formatValues = (labels: string[], separator?: string) =>
    joinParts(labels, separator) || t('listing.askOffice');

  return (
    <DetailList
      entries={[
        { icon: 'mapPin', label: t('listing.address'), value: listing.address, isLtr: true },
        { icon: 'phoneOutline', label: t('listing.phone'), value: phone, copyableText: phone },
        {
          icon: 'heart',
          label: t('listing.services'),
          value: formatValues(
            listing.services.map((service) => t(`services.${service}`)),
            '\n',
          ),
        },
        {
          icon: 'payment',
          label: t('listing.payment'),
          value: formatValues(listing.payments.map((payment) => t(`payments.${payment}`))),
        },
        {
          icon: 'language',
          label: t('listing.languages'),
          value: formatValues(formatLanguages(listing.languages)),
        },
      ]}
    />
  );
}
