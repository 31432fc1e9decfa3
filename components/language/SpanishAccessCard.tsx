import { useTranslation } from 'react-i18next';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { Text } from '@/components/ui/Text';
import { LIFELINE } from '@/constants/hotlines';
import { useContactButtons } from '@/hooks/useContactButtons';

export function SpanishAccessCard() {
  const { t } = useTranslation();
  const { call, text, chat } = useContactButtons().buildLifelineButtons(true);
  const { phoneMenuKey: key, smsKeyword: keyword } = LIFELINE.spanishAccess;
  const title = t('languageHelp.spanishTitle');
  const chatLabel = t('common.labelledValue', { label: chat.accessibilityLabel, value: title });
  return (
    <Card>
      <CardTitle>{title}</CardTitle>
      <Text variant="small">{t('languageHelp.spanishDescription', { key, keyword })}</Text>
      <ButtonRow buttons={[{ ...call, isFilled: true }, text, { ...chat, accessibilityLabel: chatLabel }]} />
    </Card>
  );
}
