import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';

export function CallExplanation() {
  const { t } = useTranslation();
  return (
    <Disclosure icon="question" title={t('whatHappens.title')}>
      <Card>
        <Text>{t('whatHappens.counselor')}</Text>
        <Text>{t('whatHappens.name')}</Text>
        <Text>{t('whatHappens.emergencyServices')}</Text>
      </Card>
    </Disclosure>
  );
}
