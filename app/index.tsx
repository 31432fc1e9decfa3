import { useTranslation } from 'react-i18next';

import { AllLinesLink } from '@/components/crisis/AllLinesLink';
import { EmergencyBanner } from '@/components/crisis/EmergencyBanner';
import { BrandHeader } from '@/components/shell/BrandHeader';
import { Grid } from '@/components/ui/Grid';
import { NavigationTile } from '@/components/ui/NavigationTile';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';

const PATHS = [
  { name: 'urgent', icon: 'lifebuoy' },
  { name: 'care', icon: 'mapPin' },
] as const;

const LINKS = [
  { name: 'saved', icon: 'bookmark' },
  { name: 'language', icon: 'language' },
  { name: 'about', icon: 'info' },
] as const;

export default function HomeRoute() {
  const { t } = useTranslation();
  const { pushRoute } = useGuardedRouter();
  return (
    <ScrollScreen accent="lifeline" header={<BrandHeader />}>
      <ScreenTitle title={t('home.title')} subtitle={t('home.subtitle')} />
      {PATHS.map(({ name, icon }) => (
        <NavigationTile
          key={name}
          size="large"
          accent={name}
          icon={icon}
          title={t(`home.${name}Title`)}
          description={t(`home.${name}Description`)}
          onPress={() => pushRoute(`/${name}`)}
        />
      ))}
      <EmergencyBanner reason="general" />
      <Grid columnCount={LINKS.length}>
        {LINKS.map(({ name, icon }) => (
          <NavigationTile
            key={name}
            size="small"
            accent={name}
            icon={icon}
            title={t(`${name}.title`)}
            onPress={() => pushRoute(`/${name}`)}
          />
        ))}
      </Grid>
      <AllLinesLink />
    </ScrollScreen>
  );
}
