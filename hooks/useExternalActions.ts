import { useTranslation } from 'react-i18next';
import { useDisplay } from './useDisplay';
import { useShowFeedback } from './useFeedback';
import { useServices } from './useServices';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { buildCallUrl, buildDirectionsUrl, buildMapsSearchUrl, buildSmsUrl } from '@/services/externalLinks';
import { joinParts } from '@/utils/text';

/** US map data is in English, so this query is not translated. */
const EMERGENCY_ROOM_QUERY = 'emergency room';

export interface CallTarget {
  phone: string;
  phoneMenuKey?: string | null;
  phoneExtension?: string | null;
}

/** Actions that leave the app. Each one falls back to text that the user can copy. */
export function useExternalActions() {
  const { t } = useTranslation();
  const { openUrl, openWebPage, shareText } = useServices();
  const { isTablet } = useDisplay();
  const showFeedback = useShowFeedback();

  function showFallback(message: string, copyableText: string): void {
    showFeedback({ kind: 'fallback', message, copyableText });
  }

  function startCall({ phone, phoneMenuKey, phoneExtension }: CallTarget): void {
    const message = joinParts(
      [
        t('contact.callFallback'),
        !!phoneMenuKey && t('contact.pressKey', { key: phoneMenuKey }),
        !!phoneExtension && t('contact.askForExtension', { extension: phoneExtension }),
      ],
      ' ',
    );
    // No platform reports whether a call started, so the fallback shows whatever `openUrl` does.
    openUrl(buildCallUrl(phone)).catch(() => undefined);
    showFallback(message, formatPhoneNumber(phone));
  }

  function composeSms(smsNumber: string, keyword: string | null): void {
    const message = joinParts(
      [t('contact.textFallback'), keyword !== null && t('contact.sendKeyword', { keyword })],
      ' ',
    );
    const showSmsFallback = () => showFallback(message, formatPhoneNumber(smsNumber));
    openUrl(buildSmsUrl(smsNumber, keyword)).catch(showSmsFallback);
    // A tablet can open its messages app and still be unable to send SMS.
    if (isTablet) showSmsFallback();
  }

  function openPage(url: string): void {
    openWebPage(url).catch(() => showFallback(t('contact.pageFallback'), url));
  }

  function openMaps(url: string, query: string): void {
    openUrl(url).catch(() => showFallback(t('contact.mapsFallback'), query));
  }

  function openShareSheet(text: string): void {
    shareText(text).catch(() => showFallback(t('contact.shareFallback'), text));
  }

  return {
    startCall,
    composeSms,
    openPage,
    openShareSheet,
    openDirections: (address: string) => openMaps(buildDirectionsUrl(address), address),
    findEmergencyRoom: () => openMaps(buildMapsSearchUrl(EMERGENCY_ROOM_QUERY), EMERGENCY_ROOM_QUERY),
  };
}
