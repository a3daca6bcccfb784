import { createRequestDetail } from '../../../dev/InMemoryApi/fixtures/manager';
import { getRequestValues } from './formValues';
import { createRequestSchema, type RequestFormValues } from './schema';

const RULES = { now: new Date('2027-01-11T14:00:00Z'), phoneRegion: 'US' };
const VALID_VALUES = getRequestValues(createRequestDetail(), 'US');

function getInvalidFields(overrides: Partial<RequestFormValues>, rules = {}): string[] {
  const schema = createRequestSchema({ ...RULES, ...rules });
  const issues = schema.safeParse({ ...VALID_VALUES, ...overrides }).error?.issues ?? [];
  return [...new Set(issues.map(({ path }) => path.join('.')))];
}

describe('createRequestSchema', () => {
  it.each<[string, string, Partial<RequestFormValues>]>([
    ['a blank name', 'patientName', { patientName: '  ' }],
    ['an invalid phone number', 'patientPhone', { patientPhone: '+84 1664223299' }],
    ['an address with no coordinates', 'address', { address: { text: '1 Main', place: null } }],
    ['a start 14 minutes away', 'windowStart', { windowStart: '2027-01-11T14:14:00Z' }],
    ['an end equal to the start', 'windowEnd', { windowEnd: '2027-01-11T15:00:00Z' }],
    ['a window over 12 hours', 'windowEnd', { windowEnd: '2027-01-12T03:01:00Z' }],
    ['a duration of 14', 'durationMin', { durationMin: '14' }],
    ['a duration of 481', 'durationMin', { durationMin: '481' }],
    ['a fractional duration', 'durationMin', { durationMin: '30.5' }],
    ['notes of 1,001 characters', 'notes', { notes: 'a'.repeat(1001) }],
    ['a series with no weekday', 'weekdays', { isRepeating: true, weekdays: [] }],
  ])('refuses %s', (_description, field, overrides) => {
    expect(getInvalidFields(overrides)).toEqual([field]);
  });

  it.each<[string, Partial<RequestFormValues>]>([
    ['a phone number with dots', { patientPhone: '202.555.0142' }],
    ['a start 15 minutes away', { windowStart: '2027-01-11T14:15:00Z' }],
    ['a window of 12 hours', { windowEnd: '2027-01-12T03:00:00Z' }],
    ['a duration of 15', { durationMin: '15' }],
    ['a duration of 480 with spaces', { durationMin: ' 480 ' }],
    ['notes of 1,000 characters', { notes: 'a'.repeat(1000) }],
    ['no required skills', { requiredSkills: [] }],
  ])('accepts %s', (_description, overrides) => {
    expect(getInvalidFields(overrides)).toEqual([]);
  });

  it('reports window errors together with field errors', () => {
    const overrides = { address: { text: '', place: null }, windowEnd: '2027-01-11T14:30:00Z' };

    expect(getInvalidFields(overrides)).toEqual(['address', 'windowEnd']);
  });

  it('exempts an unchanged start from the lead time', () => {
    const windowStart = '2027-01-11T14:05:00Z';

    expect(getInvalidFields({ windowStart }, { savedWindowStart: windowStart })).toEqual([]);
  });
});
