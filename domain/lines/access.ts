import type { Locale } from '../enums';
import type { Channel, CrisisLine } from './crisisLine';

export type LineAccess = Pick<CrisisLine, 'phone' | 'phoneMenuKey' | 'sms' | 'smsKeyword' | 'chatUrl'>;

/** Returns the contact details of `line`, with its Spanish options applied when `locale` is Spanish. */
export function getLineAccess(line: CrisisLine, locale: Locale): LineAccess {
  const spanishAccess = locale === 'es' ? line.spanishAccess : null;
  return {
    phone: line.phone,
    phoneMenuKey: spanishAccess?.phoneMenuKey ?? line.phoneMenuKey,
    sms: line.sms,
    smsKeyword: spanishAccess?.smsKeyword ?? line.smsKeyword,
    chatUrl: spanishAccess?.chatUrl ?? line.chatUrl,
  };
}

/** Returns the first of call, text and chat that `line` offers. The schema requires at least one. */
export function getPrimaryChannel(line: CrisisLine): Channel {
  if (line.phone !== null) {
    return 'call';
  }
  return line.sms === null ? 'chat' : 'text';
}
