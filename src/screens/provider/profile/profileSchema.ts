import { z } from 'zod';

import type {
  AvailabilitySlot,
  Place,
  ProviderProfileInput,
  ProviderProfileOutput,
} from '../../../api';
import { i18next } from '../../../localization';
import { formatPhone, parsePhone } from '../../../utils';
import { type AddressValue, PROVIDER_TYPES } from '../../common';

const DEFAULT_RADIUS_KM = 15;
export const OTHER_TYPE_CHARACTER_LIMIT = 60;

export type ProfileValues = z.input<ReturnType<typeof createProfileSchema>>;

/** Validates the form's values and converts them to the request body. */
export function createProfileSchema(phoneRegion: string) {
  const t = i18next.getFixedT(null, 'provider', 'profile');
  const typeSchema = z.enum(PROVIDER_TYPES, t('providerTypeRequired'));
  return z
    .object({
      providerType: typeSchema.nullable().pipe(typeSchema),
      otherTypeLabel: z.string().trim(),
      phone: z
        .string()
        .transform((text) => parsePhone(text, phoneRegion))
        .pipe(z.string(t('phoneInvalid'))),
      skills: z.array(z.string()),
      baseAddress: z
        .custom<AddressValue>()
        .transform(({ place }) => place)
        .pipe(
          z.custom<Place>((place) => place !== null, {
            error: t('baseAddressRequired'),
            abort: false,
          }),
        ),
      radiusKm: z.number(),
      availability: z.custom<AvailabilitySlot[]>(),
    })
    .refine((values) => values.providerType !== 'other' || values.otherTypeLabel !== '', {
      path: ['otherTypeLabel'],
      error: t('otherTypeRequired'),
      // By default zod skips this check while another field is invalid.
      when: () => true,
    })
    .transform(({ baseAddress: place, ...values }): ProviderProfileInput => ({
      ...values,
      baseAddress: place.label,
      baseLat: place.lat,
      baseLng: place.lng,
    }));
}

export function createEmptyValues(phone: string | null, phoneRegion: string): ProfileValues {
  return {
    providerType: null,
    otherTypeLabel: '',
    phone: phone === null ? '' : formatPhone(phone, phoneRegion),
    skills: [],
    baseAddress: { text: '', place: null },
    radiusKm: DEFAULT_RADIUS_KM,
    availability: [],
  };
}

export function toProfileValues(
  profile: ProviderProfileOutput,
  phoneRegion: string,
): ProfileValues {
  const { providerType, skills, radiusKm, availability, baseAddress: label } = profile;
  return {
    ...createEmptyValues(profile.phone, phoneRegion),
    providerType,
    otherTypeLabel: profile.otherTypeLabel ?? '',
    skills,
    baseAddress: {
      text: label,
      place: {
        label,
        lat: profile.baseLat,
        lng: profile.baseLng,
        geocodePrecision: 'address',
        addressUnit: '',
      },
    },
    radiusKm,
    availability,
  };
}
