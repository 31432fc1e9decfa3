import { useTranslation } from 'react-i18next';
import { NoteEditor } from './NoteEditor';
import { LifelineCallButton } from '@/components/crisis/LifelineCallButton';
import { LineCard } from '@/components/crisis/LineCard';
import { ListingCard } from '@/components/listings/ListingCard';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { InlineNote } from '@/components/ui/InlineNote';
import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { getSnapshotNotes } from '@/domain/listingNotes';
import { isSavedItemStale, type SavedItem } from '@/domain/savedItem';
import { useLine } from '@/hooks/useBundle';
import { useNow } from '@/hooks/useNow';
import { useSavedItems } from '@/hooks/useSavedItems';

function SavedItemControls({ item, name }: { item: SavedItem; name: string }) {
  const { t } = useTranslation();
  const { removeItem } = useSavedItems();
  const label = t('saved.remove');
  return (
    <NoteEditor item={item} name={name}>
      <TextButton
        icon="trash"
        label={label}
        accessibilityLabel={t('common.labelledValue', { label, value: name })}
        onPress={() => removeItem(item)}
      />
    </NoteEditor>
  );
}

export function SavedItemCard({ item }: { item: SavedItem }) {
  const { t } = useTranslation();
  const now = useNow();
  const activeLine = useLine(item.snapshot.id);
  const isStale = isSavedItemStale(item, now);

  if (item.refType === 'listing') {
    const notes = getSnapshotNotes(item.snapshot, now);
    return (
      <ListingCard isAccented listing={item.snapshot} notes={isStale ? ['staleSnapshot', ...notes] : notes}>
        <SavedItemControls item={item} name={item.snapshot.name} />
      </ListingCard>
    );
  }
  if (activeLine) {
    return (
      <LineCard isAccented line={activeLine}>
        {isStale && <InlineNote icon="clock" color="warning" message={t('listing.notes.staleSnapshot')} />}
        <SavedItemControls item={item} name={item.name} />
      </LineCard>
    );
  }
  return (
    <Card isAccented>
      <CardTitle>{item.name}</CardTitle>
      <Notice icon="warning" title={t('line.removedTitle')} description={t('line.removedDescription')} />
      <LifelineCallButton isFilled />
      <SavedItemControls item={item} name={item.name} />
    </Card>
  );
}
