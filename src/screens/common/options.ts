import type { ProviderType } from '../../api';

export const PROVIDER_TYPES: ProviderType[] = ['nurse', 'doctor', 'physical_therapist', 'other'];

/** In display order; 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
