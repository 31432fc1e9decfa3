import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { DetailList } from '@/components/ui/DetailList';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useBundle } from '@/hooks/useBundle';
import { useDateFormatter } from '@/hooks/useDateFormatter';

const SECTIONS = [
  {
    name: 'privacy',
    topics: [
      { topic: 'device', icon: 'devicePhone' },
      { topic: 'server', icon: 'server' },
      { topic: 'federalSources', icon: 'government' },
      { topic: 'otherApps', icon: 'chat' },
    ],
  },
  {
    name: 'sources',
    topics: [
      { topic: 'lines', icon: 'phoneOutline' },
      { topic: 'locator', icon: 'building' },
      { topic: 'register', icon: 'users' },
      { topic: 'geography', icon: 'globe' },
      { topic: 'translations', icon: 'language' },
    ],
  },
] as const;

export default function AboutRoute() {
  const { t } = useTranslation();
  const { formatDate } = useDateFormatter();
  const { version, publishedAt } = useBundle();
  return (
    <ScrollScreen accent="about" header={<ScreenHeader />}>
      <ScreenTitle title={t('about.title')} subtitle={t('about.subtitle')} />
      <Card isAccented>
        <CardTitle>{t('about.directoryTitle')}</CardTitle>
        <Text>{t('about.directory')}</Text>
      </Card>
      {SECTIONS.map(({ name, topics }) => (
        <Section key={name} title={t(`about.${name}Title`)}>
          <DetailList
            isProse
            entries={topics.map(({ topic, icon }) => ({
              icon,
              label: t(`about.${topic}Label`),
              value: t(`about.${topic}`),
            }))}
          />
        </Section>
      ))}
      <View>
        <Caption>{t('about.appVersion', { version: Constants.expoConfig?.version })}</Caption>
        <Caption>{t('about.bundleVersion', { version, date: formatDate(publishedAt) })}</Caption>
      </View>
    </ScrollScreen>
  );
}
