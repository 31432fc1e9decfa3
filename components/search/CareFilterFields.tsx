import { useTranslation } from 'react-i18next';
import { CheckboxGroup } from '@/components/ui/CheckboxGroup';
import { Dropdown } from '@/components/ui/Dropdown';
import { OptionRow } from '@/components/ui/OptionRow';
import { Section } from '@/components/ui/Section';
import { PAYMENTS, PROVIDER_TYPES } from '@/domain/enums';
import { LANGUAGE_CHOICES, type CareCriteria } from '@/domain/searchCriteria';
import { useListingLabels } from '@/hooks/useListingLabels';

export interface CareFieldsProps {
  criteria: CareCriteria;
  onChange: (changes: Partial<CareCriteria>) => void;
}

export function CareFilterFields({ criteria, onChange }: CareFieldsProps) {
  const { t } = useTranslation();
  const { formatLanguage } = useListingLabels();
  return (
    <>
      <Section title={t('listing.payment')} description={t('preferences.paymentDescription')}>
        <CheckboxGroup
          isCompact
          options={PAYMENTS.map((value) => ({ value, label: t(`payments.${value}`) }))}
          selectedValues={criteria.payments}
          onChange={(payments) => onChange({ payments })}
        />
      </Section>
      <Section title={t('preferences.providerType')}>
        <CheckboxGroup
          options={PROVIDER_TYPES.map((value) => ({
            value,
            label: t(`kinds.${value}`),
            description: t(`preferences.providerTypes.${value}`),
          }))}
          selectedValues={criteria.providerTypes}
          onChange={(providerTypes) => onChange({ providerTypes })}
        />
      </Section>
      <Section title={t('preferences.moreTitle')}>
        <Dropdown<CareCriteria['language']>
          icon="language"
          title={t('preferences.language')}
          options={[
            { value: '', label: t('preferences.anyLanguage') },
            ...LANGUAGE_CHOICES.map((value) => ({ value, label: formatLanguage(value) })),
          ]}
          selectedValue={criteria.language}
          onChange={(language) => onChange({ language })}
        />
        <OptionRow
          role="checkbox"
          label={t('preferences.minor')}
          isChecked={criteria.isForMinor}
          onPress={() => onChange({ isForMinor: !criteria.isForMinor })}
        />
      </Section>
    </>
  );
}
