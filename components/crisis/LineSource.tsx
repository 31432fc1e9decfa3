import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/ui/Caption';
import type { CrisisLine } from '@/domain/lines/crisisLine';
import { useDateFormatter } from '@/hooks/useDateFormatter';

export function LineSource({ line }: { line: CrisisLine }) {
  const { t } = useTranslation();
  const date = useDateFormatter().formatDate(line.verifiedAt);
  if (line.verificationStatus === 'unverified')
    return <Caption>{t('line.unverifiedSource', { date })}</Caption>;
  const domain = new URL(line.verifiedSourceUrl).hostname.replace(/^www\./, '');
  return <Caption>{t('line.verifiedSource', { domain, date })}</Caption>;
}
