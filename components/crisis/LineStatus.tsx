import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InlineNote } from '@/components/ui/InlineNote';
import { Tag } from '@/components/ui/Tag';
import { NATIVE_LANGUAGE_NAMES } from '@/constants/languages';
import { getPrimaryChannel } from '@/domain/lines/access';
import { CHANNELS, type Channel, type CrisisLine } from '@/domain/lines/crisisLine';
import { getOpenStatus } from '@/domain/lines/hours';
import { useLineHours } from '@/hooks/useLineHours';
import { useNow } from '@/hooks/useNow';
import { commonStyles } from '@/styles/common';

/** Shows whether the line is open, what kind of line it is, and any channel that closes separately. */
export function LineStatus({ line }: { line: CrisisLine }) {
  const { t } = useTranslation();
  const { formatNextOpening, formatWrittenHours } = useLineHours();
  const now = useNow();

  function getClosedLabel(channel: Channel): string | null {
    const channelStatus = getOpenStatus(line.schedules[channel], now);
    return channelStatus.kind === 'closed' ? formatNextOpening(channelStatus.nextOpening, now) : null;
  }

  const primaryChannel = getPrimaryChannel(line);
  const status = getOpenStatus(line.schedules[primaryChannel], now);
  const closedLabel = getClosedLabel(primaryChannel);

  return (
    <>
      <View style={commonStyles.wrappingRow}>
        {status.kind === 'always' && <Tag accent="care" hasStatusDot label={t('line.alwaysOpen')} />}
        {status.kind === 'open' && <Tag accent="care" hasStatusDot label={t('line.openNow')} />}
        {closedLabel !== null && <Tag accent="urgent" label={closedLabel} />}
        {(line.category === 'peer' || line.category === 'information') && (
          <Tag label={t(`line.category.${line.category}`)} />
        )}
        {line.audiences.map(
          (audience) => audience !== 'all' && <Tag key={audience} label={t(`line.audience.${audience}`)} />,
        )}
        {line.languages.includes('es') && <Tag label={NATIVE_LANGUAGE_NAMES.es} />}
        {line.hasInterpreters && <Tag label={t('line.interpreters')} />}
      </View>
      {status.kind === 'unknown' && <InlineNote icon="clock" message={formatWrittenHours(line)} />}
      {CHANNELS.map((channel) => {
        const channelLabel = getClosedLabel(channel);
        if (channelLabel === null || channelLabel === closedLabel) return null;
        const message = t('common.labelledValue', { label: t(`contact.${channel}`), value: channelLabel });
        return <InlineNote key={channel} icon="clock" color="warning" message={message} />;
      })}
    </>
  );
}
