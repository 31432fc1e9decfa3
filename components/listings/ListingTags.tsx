import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tag } from '@/components/ui/Tag';
import type { ServiceLanguage } from '@/domain/enums';
import { URGENT_KINDS, type ListingSnapshot } from '@/domain/listing';
import { isUrgentListing } from '@/domain/listingNotes';
import { useListingLabels } from '@/hooks/useListingLabels';
import { commonStyles } from '@/styles/common';

const URGENT_TAG_SERVICES = [...URGENT_KINDS, 'hospital'] as const;

interface ListingTagsProps {
  listing: ListingSnapshot;
  requestedLanguage: ServiceLanguage | '';
}

export function ListingTags({ listing, requestedLanguage }: ListingTagsProps) {
  const { t } = useTranslation();
  const { formatLanguages } = useListingLabels();
  const { services, kind, payments, languages } = listing;
  const otherServices = isUrgentListing(listing)
    ? URGENT_TAG_SERVICES.filter((service) => service !== kind && services.includes(service))
    : [];
  const labels = [
    ...otherServices.map((service) => t(`services.${service}`)),
    ...(payments.length > 0
      ? payments.map((payment) => t(`payments.${payment}`))
      : [t('listing.paymentUnknown')]),
    ...formatLanguages(languages.filter((language) => language !== 'en' && language === requestedLanguage)),
  ];

  return (
    <View style={commonStyles.wrappingRow}>
      {labels.map((label) => (
        <Tag key={label} label={label} />
      ))}
    </View>
  );
}
