const HONORIFIC_PATTERN = /^(dr|mr|mrs|ms|mx|prof)\.?\s+/i;
const CREDENTIALS_PATTERN = /(,\s*(rn|lpn|np|md|pt|dpt|ot|cna)|[,\s]+(jr|sr))\.?$/i;
const LETTER_PATTERN = /[\p{L}\p{N}]/u;

/** The first letters of the first and last names: "LO" for "Dr. Lena Ortiz, MD". */
export function getInitials(name: string): string {
  const letters = name
    .trim()
    .replace(HONORIFIC_PATTERN, '')
    .replace(CREDENTIALS_PATTERN, '')
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_PATTERN) ?? []);
  return letters
    .filter((_letter, index) => index === 0 || index === letters.length - 1)
    .join('')
    .toUpperCase();
}

/** Joins the non-empty parts with a middle dot: "Nurse · Wound care". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}
