import type { PropsWithChildren } from 'react';
import { LineButtons } from './LineButtons';
import { LineSource } from './LineSource';
import { LineStatus } from './LineStatus';
import { Card } from '@/components/ui/Card';
import { CardLink } from '@/components/ui/CardLink';
import { InlineNote } from '@/components/ui/InlineNote';
import type { CrisisLine } from '@/domain/lines/crisisLine';
import { useLineText } from '@/hooks/useBundle';
import { useGuardedRouter } from '@/hooks/useGuardedRouter';

interface LineCardProps extends PropsWithChildren {
  line: CrisisLine;
  isAccented?: boolean;
}

/** `children` render at the bottom of the card. */
export function LineCard({ line, isAccented, children }: LineCardProps) {
  const { name, description, eligibility } = useLineText(line);
  const { pushRoute } = useGuardedRouter();
  return (
    <Card testID="line-card" isAccented={isAccented}>
      <CardLink name={name} description={description} onPress={() => pushRoute(`/lines/${line.id}`)} />
      {eligibility !== null && <InlineNote icon="users" message={eligibility} />}
      <LineStatus line={line} />
      <LineButtons line={line} />
      <LineSource line={line} />
      {children}
    </Card>
  );
}

export function LineCardList({ lines }: { lines: readonly CrisisLine[] }) {
  return lines.map((line) => <LineCard key={line.id} line={line} />);
}
