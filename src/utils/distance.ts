import { i18next } from '../localization';

const METRES_PER_KILOMETRE = 1000;

/** "3.5 km" or "5 km". The server rounds to 0.5 km before acceptance, so 0 means "very near". */
export function formatDistance(distanceKm: number): string {
  const value = Number(distanceKm.toFixed(1));
  return value === 0
    ? i18next.t('distance.underHalfKilometre')
    : i18next.t('distance.kilometres', { value });
}

/** "40 m" or "1.2 km" */
export function formatMetres(distanceMetres: number): string {
  const value = Math.round(distanceMetres);
  return value < METRES_PER_KILOMETRE
    ? i18next.t('distance.metres', { value })
    : formatDistance(value / METRES_PER_KILOMETRE);
}
