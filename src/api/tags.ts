/**
 * Each server router has one OpenAPI tag, which its queries provide and its
 * mutations invalidate. This table adds the other routers whose data a mutation changes.
 */
const DEPENDENT_TAGS: Record<string, string[]> = {
  accounts: ['team'],
  providers: ['accounts', 'matching', 'team'],
  records: ['visits'],
  team: ['accounts', 'matching', 'providers', 'records', 'visits'],
  visits: ['matching', 'reports'],
};

export const TAG_TYPES = Object.entries(DEPENDENT_TAGS).flat(2);

export function includeDependentTags(tags: readonly string[]): string[] {
  return [...new Set(tags.flatMap((tag) => [tag, ...(DEPENDENT_TAGS[tag] ?? [])]))];
}
