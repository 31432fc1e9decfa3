import { useTranslation } from 'react-i18next';
import { LineCardList } from './LineCard';
import { Disclosure } from '@/components/ui/Disclosure';
import { Text } from '@/components/ui/Text';
import { STATE_NAMES } from '@/domain/geo/states';
import type { CrisisLine } from '@/domain/lines/crisisLine';

/** One expandable row for each state that has a line, in alphabetical order. */
export function StateLineList({ lines }: { lines: CrisisLine[] }) {
  const { t } = useTranslation();
  const states = Object.entries(STATE_NAMES)
    .map(([stateCode, name]) => ({
      name,
      stateLines: lines.filter((line) => line.states.includes(stateCode)),
    }))
    .filter(({ stateLines }) => stateLines.length > 0)
    .sort((first, second) => first.name.localeCompare(second.name));

  return (
    <>
      <Text variant="small">{t('line.noStateLine')}</Text>
      {states.map(({ name, stateLines }) => (
        <Disclosure key={name} icon="mapPin" title={name}>
          <LineCardList lines={stateLines} />
        </Disclosure>
      ))}
    </>
  );
}
