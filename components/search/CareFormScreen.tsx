import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { CareFilterFields, type CareFieldsProps } from './CareFilterFields';
import { LocationField } from './LocationField';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { InlineNote } from '@/components/ui/InlineNote';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RADII_MI } from '@/domain/enums';
import type { CareCriteria } from '@/domain/searchCriteria';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLocationInput } from '@/hooks/useLocationInput';

interface CareFormScreenProps extends PropsWithChildren<CareFieldsProps> {
  header: ReactNode;
  title: string;
  /** Receives complete criteria only. */
  onSubmit: (criteria: CareCriteria) => void;
}

function getSelectionErrorKey({ concerns, providerTypes }: CareCriteria) {
  if (concerns.length === 0) return 'concern.required';
  return providerTypes.length === 0 ? 'preferences.providerTypeRequired' : null;
}

/** The care search form. `children` are extra fields under the location. */
export function CareFormScreen({
  header,
  title,
  criteria,
  onChange,
  onSubmit,
  children,
}: CareFormScreenProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const scrollRef = useRef<ScrollView>(null);
  const locationOffset = useRef(0);
  const locationInput = useLocationInput(criteria.location, (location) => onChange({ location }));
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const errorKey = getSelectionErrorKey(criteria);

  function submitForm(): void {
    setHasSubmitted(true);
    const location = locationInput.confirmLocation();
    if (location === null) scrollRef.current?.scrollTo({ y: locationOffset.current, animated: false });
    else if (errorKey === null) onSubmit({ ...criteria, location });
  }

  const footer = (
    <>
      {isOffline && <InlineNote icon="offline" color="warning" message={t('search.offline')} />}
      {hasSubmitted && errorKey !== null && <FieldError message={t(errorKey)} />}
      <Button isFilled icon="search" label={t('preferences.submit')} onPress={submitForm} />
    </>
  );

  return (
    <ScrollScreen accent="care" header={header} footer={footer} scrollRef={scrollRef}>
      <ScreenTitle title={title} />
      <Section
        title={t('preferences.where')}
        onLayout={(event) => (locationOffset.current = event.nativeEvent.layout.y)}
      >
        <LocationField input={locationInput} />
        <SegmentedControl
          accessibilityLabel={t('preferences.radius')}
          options={RADII_MI.map((miles) => ({ value: miles, label: t('listing.miles', { miles }) }))}
          selectedValue={criteria.radiusMi}
          onChange={(radiusMi) => onChange({ radiusMi })}
        />
      </Section>
      {children}
      <CareFilterFields criteria={criteria} onChange={onChange} />
    </ScrollScreen>
  );
}
