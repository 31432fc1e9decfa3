import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CallExplanation } from './CallExplanation';
import { LineDetails } from './LineDetails';
import { LineSource } from './LineSource';
import { LineStatus } from './LineStatus';
import { LanguageHelpLink } from '@/components/language/LanguageHelpLink';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Caption } from '@/components/ui/Caption';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TextButton } from '@/components/ui/TextButton';
import { LIFELINE } from '@/constants/hotlines';
import { getLineAccess } from '@/domain/lines/access';
import type { CrisisLine } from '@/domain/lines/crisisLine';
import { useLineText } from '@/hooks/useBundle';
import { useContactButtons } from '@/hooks/useContactButtons';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useDisplay } from '@/hooks/useDisplay';
import { useExternalActions } from '@/hooks/useExternalActions';
import { useSaveButton } from '@/hooks/useSaveButton';

export function LineDetailScreen({ line }: { line: CrisisLine }) {
  const { t } = useTranslation();
  const { locale } = useDisplay();
  const { formatDate } = useDateFormatter();
  const { openPage } = useExternalActions();
  const { name, description } = useLineText(line);
  const saveButton = useSaveButton({ refType: 'line', snapshot: line, name });
  const { call, text, chat } = useContactButtons().buildLineButtons(getLineAccess(line, locale), name);
  const [primaryButton, ...otherButtons] = [
    call && { ...call, label: call.instruction },
    text && { ...text, label: text.instruction },
    chat,
  ].filter((button) => button !== null);

  return (
    <ScrollScreen
      accent="urgent"
      header={
        <ScreenHeader>
          <TextButton {...saveButton} />
        </ScreenHeader>
      }
    >
      <ScreenTitle title={name} subtitle={description} isLtr />
      <LineStatus line={line} />
      {primaryButton && <Button {...primaryButton} isFilled size="large" />}
      {otherButtons.length > 0 && <ButtonRow buttons={otherButtons} />}
      <LineDetails line={line} />
      {line.id === LIFELINE.lineId && (
        <>
          <LanguageHelpLink />
          <CallExplanation />
        </>
      )}
      <View>
        {line.verificationStatus === 'verified' ? (
          <LineSource line={line} />
        ) : (
          <Caption>{t('line.unverifiedNotice', { date: formatDate(line.verifiedAt) })}</Caption>
        )}
        <TextButton
          role="link"
          icon="externalLink"
          label={t('line.officialWebsite')}
          onPress={() => openPage(line.verifiedSourceUrl)}
        />
      </View>
    </ScrollScreen>
  );
}
