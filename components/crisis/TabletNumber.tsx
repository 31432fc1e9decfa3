import { CopyableText } from '@/components/ui/CopyableText';
import { formatPhoneNumber } from '@/domain/phoneNumber';
import { useDisplay } from '@/hooks/useDisplay';

/** Shows `phone` as copyable text on a tablet, which may be unable to place a call. */
export function TabletNumber({ phone }: { phone: string | null }) {
  return useDisplay().isTablet && phone !== null ? <CopyableText text={formatPhoneNumber(phone)} /> : null;
}
