import { useTranslation } from 'react-i18next';
import { InterpreterCard } from '@/components/language/InterpreterCard';
import { SpanishAccessCard } from '@/components/language/SpanishAccessCard';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { LIFELINE } from '@/constants/hotlines';
import { isInterpreterLocale } from '@/domain/locale';
import { useDisplay } from '@/hooks/useDisplay';

export default function LanguageHelpRoute() {
  const { t } = useTranslation();
  const needsInterpreter = isInterpreterLocale(useDisplay().locale);
  return (
    <ScrollScreen accent="language" header={<ScreenHeader />}>
      <ScreenTitle title={t('languageHelp.title')} />
      {!needsInterpreter && <SpanishAccessCard />}
      <InterpreterCard />
      {needsInterpreter && <SpanishAccessCard />}
      <Card>
        <CardTitle>{t('languageHelp.deafTitle')}</CardTitle>
        <Text variant="small">{t('languageHelp.videophone')}</Text>
        <Text variant="small">{t('line.ttyRelay', { number: LIFELINE.number })}</Text>
      </Card>
    </ScrollScreen>
  );
}
