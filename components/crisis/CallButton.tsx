import { Button, type ButtonProps } from '@/components/ui/Button';
import { useContactButtons } from '@/hooks/useContactButtons';
import type { CallTarget } from '@/hooks/useExternalActions';

interface CallButtonProps extends Pick<ButtonProps, 'isFilled' | 'size' | 'style'> {
  target: CallTarget;
  /** The listing or line that the screen reader names after the number. */
  name?: string;
}

/** A button whose label is the full instruction, such as "Call 988, then press 1". */
export function CallButton({ target, name, ...buttonProps }: CallButtonProps) {
  const callButton = useContactButtons().buildCallButton(target, name ?? null);
  return <Button {...callButton} {...buttonProps} label={callButton.instruction} />;
}
