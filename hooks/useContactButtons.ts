import { useTranslation } from 'react-i18next';
import { useExternalActions, type CallTarget } from './useExternalActions';
import { LIFELINE } from '@/constants/hotlines';
import type { LineAccess } from '@/domain/lines/access';
import { formatPhoneNumber } from '@/domain/phoneNumber';

/**
 * Builds the props of Call, Text and Chat buttons. A button's link and its labels derive from the
 * same value, so they cannot disagree. `instruction` spells out the number, menu key and keyword.
 */
export function useContactButtons() {
  const { t } = useTranslation();
  const { startCall, composeSms, openPage } = useExternalActions();

  function getCallInstruction({ phone, phoneMenuKey, phoneExtension }: CallTarget): string {
    const number = formatPhoneNumber(phone);
    if (phoneMenuKey) return t('contact.callAndPress', { number, key: phoneMenuKey });
    if (phoneExtension) return t('contact.callExtension', { number, extension: phoneExtension });
    return t('contact.callNumber', { number });
  }

  function getAccessibilityLabel(action: string, name: string | null): string {
    return name === null ? action : t('common.labelledValue', { label: action, value: name });
  }

  function buildCallButton(target: CallTarget, name: string | null) {
    const instruction = getCallInstruction(target);
    return {
      icon: 'phone',
      label: t('contact.call'),
      instruction,
      accessibilityLabel: getAccessibilityLabel(instruction, name),
      onPress: () => startCall(target),
    } as const;
  }

  function buildTextButton(sms: string, keyword: string | null, name: string | null) {
    const number = formatPhoneNumber(sms);
    const instruction =
      keyword === null ? t('contact.textNumber', { number }) : t('contact.textKeyword', { number, keyword });
    return {
      icon: 'text',
      label: t('contact.text'),
      instruction,
      accessibilityLabel: getAccessibilityLabel(instruction, name),
      onPress: () => composeSms(sms, keyword),
    } as const;
  }

  function buildChatButton(chatUrl: string, name: string) {
    return {
      icon: 'chat',
      label: t('contact.chat'),
      accessibilityLabel: t('contact.chatWith', { name }),
      onPress: () => openPage(chatUrl),
    } as const;
  }

  /** A channel that the line lacks is null. */
  function buildLineButtons({ phone, phoneMenuKey, sms, smsKeyword, chatUrl }: LineAccess, name: string) {
    return {
      call: phone === null ? null : buildCallButton({ phone, phoneMenuKey }, name),
      text: sms === null ? null : buildTextButton(sms, smsKeyword, name),
      chat: chatUrl === null ? null : buildChatButton(chatUrl, name),
    };
  }

  /** Builds the 988 buttons from constants, independently of the bundle. */
  function buildLifelineButtons(isSpanish: boolean) {
    const { phoneMenuKey, smsKeyword, chatUrl } = isSpanish
      ? LIFELINE.spanishAccess
      : { phoneMenuKey: null, smsKeyword: null, chatUrl: LIFELINE.chatUrl };
    return {
      call: buildCallButton({ phone: LIFELINE.number, phoneMenuKey }, null),
      text: buildTextButton(LIFELINE.number, smsKeyword, null),
      chat: buildChatButton(chatUrl, LIFELINE.number),
    };
  }

  return { buildCallButton, buildLineButtons, buildLifelineButtons };
}
