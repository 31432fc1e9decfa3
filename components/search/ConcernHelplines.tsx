import { useTranslation } from 'react-i18next';
import { NavigationRow } from '@/components/ui/NavigationRow';
import type { Concern } from '@/domain/enums';
import type { CrisisLine } from '@/domain/lines/crisisLine';
import { findConcernLines } from '@/domain/lines/matching';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useBundle, useLineText } from '@/hooks/useBundle';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';
import { joinParts } from '@/utils/text';

function HelplineRow({ line }: { line: CrisisLine }) {
  const { t } = useTranslation();
  const { name } = useLineText(line);
  const { pushRoute } = useGuardedRouter();
  const description = joinParts([t('line.helpline'), line.phone && formatPhoneNumber(line.phone)]);
  return (
    <NavigationRow
      icon="phoneOutline"
      title={name}
      description={description}
      onPress={() => pushRoute(`/lines/${line.id}`)}
    />
  );
}

export function ConcernHelplines({
  concerns,
  excludedLineId,
}: {
  concerns: Concern[];
  excludedLineId?: string;
}) {
  return findConcernLines(useBundle().lines, concerns)
    .filter(({ id }) => id !== excludedLineId)
    .map((line) => <HelplineRow key={line.id} line={line} />);
}
