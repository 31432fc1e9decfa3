import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { ClearAllConfirmation } from '@/components/saved/ClearAllConfirmation';
import { SavedItemList } from '@/components/saved/SavedItemList';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextButton } from '@/components/ui/TextButton';
import { useSavedItems } from '@/hooks/useSavedItems';

export default function SavedRoute() {
  const { t } = useTranslation();
  const { items, unreadableCount, removeAllItems } = useSavedItems();
  const [isConfirming, setIsConfirming] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const hasRecords = items.length + unreadableCount > 0;

  function requestConfirmation(): void {
    setIsConfirming(true);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function confirmClearAll(): void {
    setIsConfirming(false);
    removeAllItems();
  }

  return (
    <ScrollScreen
      accent="saved"
      scrollRef={scrollRef}
      header={
        <ScreenHeader>
          {hasRecords && <TextButton label={t('saved.clearAll')} onPress={requestConfirmation} />}
        </ScreenHeader>
      }
    >
      <ScreenTitle title={t('saved.title')} subtitle={t('saved.subtitle')} />
      {isConfirming && hasRecords && (
        <ClearAllConfirmation onConfirm={confirmClearAll} onCancel={() => setIsConfirming(false)} />
      )}
      <SavedItemList />
    </ScrollScreen>
  );
}
