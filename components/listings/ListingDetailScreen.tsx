import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallQuestions } from './CallQuestions';
import { ListingDetails } from './ListingDetails';
import { ListingNotes } from './ListingNotes';
import { ListingSummaryRow } from './ListingSummaryRow';
import { CallButton } from '@/components/crisis/CallButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Caption } from '@/components/ui/Caption';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextButton } from '@/components/ui/TextButton';
import { isUrgentListing } from '@/domain/listingNotes';
import { useClipboard } from '@/hooks/useClipboard';
import { useContactButtons } from '@/hooks/useContactButtons';
import { useDirectionsButton } from '@/hooks/useDirectionsButton';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useListingLabels } from '@/hooks/useListingLabels';
import { useSaveButton } from '@/hooks/useSaveButton';
import type { SelectedListing } from '@/hooks/useSearchSession';

export function ListingDetailScreen({ listing, notes }: SelectedListing) {
  const { t } = useTranslation();
  const { formatSource } = useListingLabels();
  const { openShareSheet } = useExternalActions();
  const { isCopied, copyText } = useClipboard(listing.address);
  const directionsButton = useDirectionsButton(listing);
  const saveButton = useSaveButton({ refType: 'listing', snapshot: listing });
  const { instruction } = useContactButtons().buildCallButton(listing, null);
  const sharedText = [listing.name, listing.address, instruction].join('\n');
  const isUrgent = isUrgentListing(listing);

  return (
    <ScrollScreen
      accent={isUrgent ? 'urgent' : 'care'}
      header={
        <ScreenHeader>
          <TextButton icon="share" label={t('listing.share')} onPress={() => openShareSheet(sharedText)} />
        </ScreenHeader>
      }
    >
      <ListingSummaryRow listing={listing} />
      <ScreenTitle title={listing.name} isLtr />
      <ListingNotes listing={listing} notes={notes} />
      <CallButton isFilled size="large" target={listing} name={listing.name} />
      <ButtonRow
        buttons={[
          directionsButton && { ...directionsButton, size: 'tile' },
          {
            size: 'tile',
            icon: isCopied ? 'check' : 'copy',
            label: t(isCopied ? 'common.copied' : 'listing.copyAddress'),
            onPress: copyText,
          },
          { ...saveButton, size: 'tile' },
        ]}
      />
      <ListingDetails listing={listing} />
      <CallQuestions isUrgent={isUrgent} />
      <View>
        <Caption>{formatSource(listing)}</Caption>
        <Caption>{t('listing.disclaimer')}</Caption>
      </View>
    </ScrollScreen>
  );
}
