import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, ChipGroup, Section, Stepper } from '../../../components';
import { formatDistance } from '../../../utils';
import { AddressField } from '../../common';
import type { ProfileControl } from './useProfileForm';

const MIN_RADIUS_KM = 1;
const MAX_RADIUS_KM = 100;
const PRESET_RADII_KM = [10, 25, 50, 100];

type ServiceAreaSectionProps = { control: ProfileControl };

export function ServiceAreaSection({ control }: ServiceAreaSectionProps) {
  const { t } = useTranslation('provider', { keyPrefix: 'profile' });
  const address = useController({ control, name: 'baseAddress' });
  const radius = useController({ control, name: 'radiusKm' });
  return (
    <Section title={t('serviceArea')}>
      <Card>
        <AddressField
          label={t('baseAddress')}
          value={address.field.value}
          onChange={address.field.onChange}
          error={address.fieldState.error?.message}
        />
        <Stepper
          label={t('radius')}
          min={MIN_RADIUS_KM}
          max={MAX_RADIUS_KM}
          formatValue={formatDistance}
          value={radius.field.value}
          onChange={radius.field.onChange}
          error={radius.fieldState.error?.message}
        />
        <ChipGroup
          aria-label={t('radiusPresets')}
          options={PRESET_RADII_KM.map((value) => ({ value, label: formatDistance(value) }))}
          value={radius.field.value}
          onChange={radius.field.onChange}
        />
      </Card>
    </Section>
  );
}
