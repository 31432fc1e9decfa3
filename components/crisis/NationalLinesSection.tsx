import { useTranslation } from 'react-i18next';
import { AllLinesLink } from './AllLinesLink';
import { CallExplanation } from './CallExplanation';
import { CaregiverGuidance } from './CaregiverGuidance';
import { EmergencyBanner } from './EmergencyBanner';
import { LineCardList } from './LineCard';
import { OverdoseCard } from './OverdoseCard';
import { LanguageHelpLink } from '@/components/language/LanguageHelpLink';
import { Disclosure } from '@/components/ui/Disclosure';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ForWhom, Situation } from '@/domain/enums';
import type { CrisisLine } from '@/domain/lines/crisisLine';

const INITIAL_LINE_COUNT = 3;

interface NationalLinesSectionProps {
  situation: Situation;
  forWhom: ForWhom;
  lines: CrisisLine[];
}

/** The part of the urgent results that needs no location and no connection. */
export function NationalLinesSection({ situation, forWhom, lines }: NationalLinesSectionProps) {
  const { t } = useTranslation();
  return (
    <>
      {situation === 'overdose' ? (
        <OverdoseCard forWhom={forWhom} />
      ) : (
        <>
          <ScreenTitle title={t('urgent.title')} />
          <EmergencyBanner reason={situation === 'panic' ? 'panic' : 'injury'} />
        </>
      )}
      <LineCardList lines={lines.slice(0, INITIAL_LINE_COUNT)} />
      {lines.length > INITIAL_LINE_COUNT && (
        <Disclosure icon="phoneOutline" title={t('urgent.moreLines')}>
          <LineCardList lines={lines.slice(INITIAL_LINE_COUNT)} />
        </Disclosure>
      )}
      {forWhom === 'other' && situation !== 'overdose' && <CaregiverGuidance situation={situation} />}
      <CallExplanation />
      <LanguageHelpLink />
      <AllLinesLink />
    </>
  );
}
