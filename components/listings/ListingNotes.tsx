import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { InlineNote } from '@/components/ui/InlineNote';
import type { IconName } from '@/components/ui/iconSet';
import type { ListingNote } from '@/domain/listingNotes';
import type { SelectedListing } from '@/hooks/useSearchSession';
import type { ForegroundColor } from '@/styles/colors';
import { spacing } from '@/styles/layout';
import { joinParts } from '@/utils/text';

const CONFIRMATION = { icon: 'check', color: 'positive' } as const;
const TIME_WARNING = { icon: 'clock', color: 'warning' } as const;

const NOTE_APPEARANCES: Record<ListingNote, { icon: IconName; color: ForegroundColor }> = {
  ptsd: CONFIRMATION,
  eatingDisorders: CONFIRMATION,
  substanceUse: CONFIRMATION,
  hoursUnknown: TIME_WARNING,
  mobileOnly: TIME_WARNING,
  outdatedRecord: TIME_WARNING,
  staleSnapshot: TIME_WARNING,
  otherState: { icon: 'mapPin', color: 'warning' },
  generalProvider: { icon: 'info', color: 'secondary' },
  askForInterpreter: { icon: 'language', color: 'secondary' },
  sharedPhone: { icon: 'users', color: 'secondary' },
};

/** Whom a listing excludes, what its source confirms or does not know, and its phone extension. */
export function ListingNotes({ listing, notes }: SelectedListing) {
  const { t } = useTranslation();
  const total = 'sharedPhoneCount' in listing ? listing.sharedPhoneCount : 0;
  return (
    <View style={styles.notes}>
      {listing.restrictions.length > 0 && (
        <InlineNote
          icon="error"
          color="warning"
          message={joinParts(listing.restrictions.map((restriction) => t(`restrictions.${restriction}`)))}
        />
      )}
      {notes.map((note) => (
        <InlineNote key={note} {...NOTE_APPEARANCES[note]} message={t(`listing.notes.${note}`, { total })} />
      ))}
      {listing.phoneExtension !== null && (
        <InlineNote
          icon="phoneOutline"
          color="body"
          message={t('contact.askForExtension', { extension: listing.phoneExtension })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: spacing.xs },
});
