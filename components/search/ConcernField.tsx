import { useTranslation } from 'react-i18next';
import { CheckboxGroup } from '@/components/ui/CheckboxGroup';
import { CONCERNS, type Concern } from '@/domain/enums';

export function ConcernField({
  concerns,
  onChange,
}: {
  concerns: Concern[];
  onChange: (concerns: Concern[]) => void;
}) {
  const { t } = useTranslation();
  const options = CONCERNS.map((value) => ({ value, label: t(`concerns.${value}`) }));
  return <CheckboxGroup options={options} selectedValues={concerns} onChange={onChange} />;
}
