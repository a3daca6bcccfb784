import { t } from 'i18next';

import type { PickedPhoto } from '../../../services';

export const PHOTO_LIMITS = { maxCount: 5, maxMegabytes: 5 };
const MAX_PHOTO_BYTES = PHOTO_LIMITS.maxMegabytes * 1024 * 1024;

/** Returns why `photo` cannot be added, in the user's words, or null. The server checks its content. */
export function findLimitViolation(photo: PickedPhoto, freeSlotCount: number): string | null {
  if (photo.sizeBytes > MAX_PHOTO_BYTES) {
    return t('records:photos.tooLarge', PHOTO_LIMITS);
  }
  return freeSlotCount > 0 ? null : t('records:photos.tooMany', PHOTO_LIMITS);
}
