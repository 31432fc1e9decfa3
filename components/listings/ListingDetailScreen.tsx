import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallQuestions } from './CallQuestions';
import { ListingDetails } from './ListingDetails';
import { ListingNotes } from './ListingNotes';
import { ListingSummaryRow } from './ListingSummaryRow';
import { Button } from '@/components/ui/Button';
import { Caption } from '@/components/ui/Caption';
import { Grid } from '@/components/ui/Grid';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextButton } from '@/components/ui/TextButton';
import { isUrgentListing } from '@/domain/listingNotes';
import { formatPhoneNumber } from '@/domain/phoneNumber';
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
  const callButton = useContactButtons().buildCallButton(listing, listing.name);
  const sharedText = [listing.name, listing.address, callButton.instruction].join('\n');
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
      <Button
        {...callButton}
        isFilled
        size="large"
        label={t('contact.callNumber', { number: formatPhoneNumber(listing.phone) })}
      />
      <Grid columnCount={3}>
        {directionsButton && <Button {...directionsButton} size="tile" />}
        <Button
          size="tile"
          icon={isCopied ? 'check' : 'copy'}
          label={t(isCopied ? 'common.copied' : 'listing.copyAddress')}
          onPress={copyText}
        />
        <Button {...saveButton} size="tile" />
      </Grid>
      <ListingDetails listing={listing} />
      <CallQuestions isUrgent={isUrgent} />
      <View>
        <Caption>{formatSource(listing)}</Caption>
        <Caption>{t('listing.disclaimer')}</Caption>
      </View>
    </ScrollScreen>
  );
}
