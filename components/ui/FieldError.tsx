import { InlineNote } from './InlineNote';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return <InlineNote icon="error" color="warning" message={message} />;
}
