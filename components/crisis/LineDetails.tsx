import { useTranslation } from 'react-i18next';
import { DetailList, type DetailEntry } from '@/components/ui/DetailList';
import { LIFELINE, RELAY_NUMBER } from '@/constants/hotlines';
import type { CrisisLine } from '@/domain/lines/crisisLine';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useLineText } from '@/hooks/useBundle';
import { useLineHours } from '@/hooks/useLineHours';
import { joinParts } from '@/utils/text';

function createNumberEntry(
  entry: Pick<DetailEntry, 'icon' | 'label'>,
  phoneNumber: string | null,
): DetailEntry {
  const value = formatPhoneNumber(phoneNumber ?? '');
  return { ...entry, value, copyableText: value };
}

export function LineDetails({ line }: { line: CrisisLine }) {
  const { t } = useTranslation();
  const { eligibility } = useLineText(line);
  const { formatWrittenHours } = useLineHours();

  function getTtyInstruction(): string | null {
    if (line.tty === null) return null;
    if (line.tty !== RELAY_NUMBER) return t('line.tty', { number: formatPhoneNumber(line.tty) });
    return line.phone && t('line.ttyRelay', { number: formatPhoneNumber(line.phone) });
  }

  const audience = eligibility ?? joinParts(line.audiences.map((name) => t(`line.audience.${name}`)));
  const languages = joinParts([
    ...line.languages.map((language) => t(`languages.${language}`)),
    line.hasInterpreters && t('line.interpretersByPhone'),
  ]);
  const deafAccess = joinParts(
    [line.id === LIFELINE.lineId && t('languageHelp.videophone'), getTtyInstruction()],
    '\n',
  );

  return (
    <DetailList
      entries={[
        { icon: 'users', label: t('line.audienceLabel'), value: audience },
        { icon: 'clock', label: t('line.hoursLabel'), value: formatWrittenHours(line) },
        createNumberEntry({ icon: 'phoneOutline', label: t('listing.phone') }, line.phone),
        ...line.alternatePhones.map((phone) =>
          createNumberEntry({ icon: 'phoneOutline', label: t('line.alternatePhoneLabel') }, phone),
        ),
        createNumberEntry(
          { icon: 'text', label: t('contact.text') },
          line.sms === line.phone ? null : line.sms,
        ),
        { icon: 'language', label: t('listing.languages'), value: languages || t('line.languagesUnknown') },
        { icon: 'hand', label: t('languageHelp.deafTitle'), value: deafAccess },
      ]}
    />
  );
}
