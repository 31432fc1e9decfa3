import { useTranslation } from 'react-i18next';
import { LineCardList } from '@/components/crisis/LineCard';
import { StateLineList } from '@/components/crisis/StateLineList';
import { Disclosure } from '@/components/ui/Disclosure';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { useBundle } from '@/hooks/useBundle';

export default function AllLinesRoute() {
  const { t } = useTranslation();
  const { lines } = useBundle();
  return (
    <ScrollScreen accent="urgent" header={<ScreenHeader />}>
      <ScreenTitle title={t('line.allTitle')} subtitle={t('line.allSubtitle')} />
      <Disclosure icon="map" title={t('line.byState')}>
        <StateLineList lines={lines} />
      </Disclosure>
      <Section title={t('line.national')}>
        <LineCardList lines={lines.filter(({ states }) => states.length === 0)} />
      </Section>
    </ScrollScreen>
  );
}
