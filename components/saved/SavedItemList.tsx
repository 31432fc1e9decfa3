import { useTranslation } from 'react-i18next';
import { SavedItemCard } from './SavedItemCard';
import { ListingSkeleton } from '@/components/listings/ListingSkeleton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RetryButton } from '@/components/ui/RetryButton';
import { StatusView } from '@/components/ui/StatusView';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';
import { useSavedItems } from '@/hooks/useSavedItems';

export function SavedItemList() {
  const { t } = useTranslation();
  const { pushRoute } = useGuardedRouter();
  const { status, items, unreadableCount, reloadItems } = useSavedItems();
  const hasReadError = status === 'readFailed' || unreadableCount > 0;

  if (status === 'loading') return <ListingSkeleton cardCount={1} />;
  if (items.length === 0 && hasReadError) {
    return (
      <StatusView icon="warning" title={t('saved.readFailed')} description={t('saved.nothingErased')}>
        <RetryButton isFilled onPress={reloadItems} />
      </StatusView>
    );
  }
  if (items.length === 0) {
    return (
      <StatusView icon="bookmark" title={t('saved.emptyTitle')} description={t('saved.emptyDescription')}>
        <Button isFilled icon="search" label={t('preferences.submit')} onPress={() => pushRoute('/care')} />
        <Button icon="list" label={t('line.allTitle')} onPress={() => pushRoute('/lines')} />
      </StatusView>
    );
  }
  return (
    <>
      {hasReadError && (
        <Notice
          isAlert
          icon="warning"
          title={t('saved.someUnreadable')}
          description={t('saved.nothingErased')}
        >
          <RetryButton onPress={reloadItems} />
        </Notice>
      )}
      {items.map((item) => (
        <SavedItemCard key={item.id} item={item} />
      ))}
    </>
  );
}
