import { Redirect } from 'expo-router';
import { UrgentResultsScreen } from '@/components/search/UrgentResultsScreen';
import { useSearchSession } from '@/hooks/useSearchSession';

export default function UrgentResultsRoute() {
  const { situation } = useSearchSession().urgentCriteria;
  return situation === null ? <Redirect href="/urgent" /> : <UrgentResultsScreen situation={situation} />;
}
