import { TabletNumber } from './TabletNumber';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Text } from '@/components/ui/Text';
import { getLineAccess, getPrimaryChannel } from '@/domain/lines/access';
import { CHANNELS, type CrisisLine } from '@/domain/lines/crisisLine';
import { useLineText } from '@/hooks/useBundle';
import { useContactButtons } from '@/hooks/useContactButtons';
import { useDisplay } from '@/hooks/useDisplay';
import { joinParts } from '@/utils/text';

/** The contact buttons of a line's card. Its numbers are always printed, on a button or above the row. */
export function LineButtons({ line }: { line: CrisisLine }) {
  const { locale } = useDisplay();
  const { name } = useLineText(line);
  const buttons = useContactButtons().buildLineButtons(getLineAccess(line, locale), name);
  const { call, text, chat } = buttons;
  const primaryChannel = getPrimaryChannel(line);

  return (
    <>
      {call && !text && !chat ? (
        <Button {...call} isFilled label={call.instruction} />
      ) : (
        <>
          <Text variant="smallStrong" color="heading">
            {joinParts([call?.instruction ?? null, text?.instruction ?? null])}
          </Text>
          <ButtonRow
            buttons={CHANNELS.map(
              (channel) => buttons[channel] && { ...buttons[channel], isFilled: channel === primaryChannel },
            )}
          />
        </>
      )}
      <TabletNumber phone={line.phone} />
    </>
  );
}
