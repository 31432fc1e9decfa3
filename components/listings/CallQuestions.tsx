import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { CardTitle } from '@/components/ui/CardTitle';
import { NumberedList } from '@/components/ui/NumberedList';

const URGENT_QUESTIONS = ['today', 'referral', 'cost', 'alternatives'] as const;
const CARE_QUESTIONS = ['newPatients', 'experience', 'cost', 'alternatives'] as const;

export function CallQuestions({ isUrgent }: { isUrgent: boolean }) {
  const { t } = useTranslation();
  const questions = isUrgent ? URGENT_QUESTIONS : CARE_QUESTIONS;
  return (
    <Card>
      <CardTitle>{t('listing.questions.title')}</CardTitle>
      <NumberedList items={questions.map((question) => t(`listing.questions.${question}`))} />
    </Card>
  );
}
