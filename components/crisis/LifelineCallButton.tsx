import { Button } from '@/components/ui/Button';
import { useContactButtons } from '@/hooks/useContactButtons';
import { useDisplay } from '@/hooks/useDisplay';

/** Calls 988. In Spanish, its label names the menu key. */
export function LifelineCallButton({ isFilled }: { isFilled?: boolean }) {
  const { locale } = useDisplay();
  const { call } = useContactButtons().buildLifelineButtons(locale === 'es');
  return <Button {...call} isFilled={isFilled} label={call.instruction} />;
}
