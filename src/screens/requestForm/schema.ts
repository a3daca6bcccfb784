import { z } from 'zod';

import type { ProviderType, RequestInput, SeriesInput, Urgency, VisitWindow } from '../../api';
import { i18next } from '../../localization';
import { getMinutesBetween, parsePhone } from '../../utils';
import type { AddressValue } from '../common';
import { MAX_WINDOW_MINUTES, MIN_LEAD_MINUTES } from './visitWindow';

export const MAX_NOTES_LENGTH = 1000;
const MAX_NAME_LENGTH = 120;
const MAX_UNIT_LENGTH = 60;
const MIN_DURATION_MINUTES = 15;
const MAX_DURATION_MINUTES = 480;

export interface RequestFormValues extends VisitWindow {
  patientName: string;
  patientPhone: string;
  address: AddressValue;
  addressUnit: string;
  accessNotes: string;
  providerType: ProviderType;
  requiredSkills: string[];
  /** Text, because it can be typed. */
  durationMin: string;
  urgency: Urgency;
  notes: string;
  isRepeating: boolean;
  weekdays: number[];
  weekCount: number;
}

export interface RequestFormOutput {
  request: RequestInput;
  recurrence: Pick<SeriesInput, 'weekdays' | 'weekCount'> | null;
}

interface WindowRules {
  now: Date;
  /** The stored start of an edited request, which is exempt from the lead time. */
  savedWindowStart?: string;
}

/** Returns null unless `text` is a whole number of minutes in the allowed range. */
export function parseDuration(text: string): number | null {
  const minutes = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return minutes >= MIN_DURATION_MINUTES && minutes <= MAX_DURATION_MINUTES ? minutes : null;
}

function checkLeadTime(
  { windowStart }: VisitWindow,
  { now, savedWindowStart }: WindowRules,
  context: z.RefinementCtx,
): void {
  const isUnchanged = !!savedWindowStart && getMinutesBetween(savedWindowStart, windowStart) === 0;
  if (!isUnchanged && getMinutesBetween(now, windowStart) < MIN_LEAD_MINUTES) {
    const message = i18next.t('requestForm:errors.startTooSoon', { minutes: MIN_LEAD_MINUTES });
    context.addIssue({ code: 'custom', path: ['windowStart'], message });
  }
}

function checkWindowLength(window: VisitWindow, context: z.RefinementCtx): void {
  const lengthMinutes = getMinutesBetween(window.windowStart, window.windowEnd);
  if (lengthMinutes <= 0 || lengthMinutes > MAX_WINDOW_MINUTES) {
    const message = i18next.t(
      lengthMinutes <= 0 ? 'requestForm:errors.endBeforeStart' : 'requestForm:errors.windowTooLong',
    );
    context.addIssue({ code: 'custom', path: ['windowEnd'], message });
  }
}

function createTextSchema(limit: number): z.ZodString {
  return z.string().trim().max(limit, i18next.t('requestForm:errors.tooLong', { limit }));
}

function buildOutput(values: RequestFormValues): RequestFormOutput {
  const { address, durationMin, isRepeating, weekdays, weekCount, ...fields } = values;
  if (address.place === null) {
    throw new TypeError('address.place must be set after validation, got null');
  }
  const { label, lat, lng, geocodePrecision } = address.place;
  const location = { address: label, lat, lng, geocodePrecision };
  return {
    request: { ...fields, ...location, durationMin: Number(durationMin) },
    recurrence: isRepeating ? { weekdays, weekCount } : null,
  };
}

export function createWindowSchema(rules: WindowRules): z.ZodType<VisitWindow, VisitWindow> {
  return z
    .object({ windowStart: z.string(), windowEnd: z.string() })
    .superRefine((window, context) => {
      checkLeadTime(window, rules, context);
      checkWindowLength(window, context);
    });
}

export function createRequestSchema(
  rules: WindowRules & { phoneRegion: string },
): z.ZodType<RequestFormOutput, RequestFormValues> {
  const { t } = i18next;
  return z
    .object({
      patientName: createTextSchema(MAX_NAME_LENGTH).min(1, t('requestForm:errors.nameRequired')),
      patientPhone: z
        .string()
        .trim()
        .min(1, t('requestForm:errors.phoneRequired'))
        .refine(
          (text) => parsePhone(text, rules.phoneRegion),
          t('requestForm:errors.phoneInvalid'),
        ),
      address: z
        .custom<AddressValue>()
        .refine(({ text }) => text.trim(), t('requestForm:errors.addressRequired'))
        .refine(({ place }) => place, t('requestForm:errors.addressUnresolved')),
      addressUnit: createTextSchema(MAX_UNIT_LENGTH),
      accessNotes: createTextSchema(MAX_NOTES_LENGTH),
      providerType: z.custom<ProviderType>(),
      requiredSkills: z.array(z.string()),
      windowStart: z.string(),
      windowEnd: z.string(),
      durationMin: z.string().refine(
        parseDuration,
        t('requestForm:errors.durationInvalid', {
          min: MIN_DURATION_MINUTES,
          max: MAX_DURATION_MINUTES,
        }),
      ),
      urgency: z.custom<Urgency>(),
      notes: createTextSchema(MAX_NOTES_LENGTH),
      isRepeating: z.boolean(),
      weekdays: z.array(z.number()),
      weekCount: z.number(),
    })
    .superRefine((values, context) => {
      checkWindowLength(values, context);
      // The first visit of a series can be on a later day, so the server checks its lead time.
      if (!values.isRepeating) {
        checkLeadTime(values, rules, context);
      } else if (values.weekdays.length === 0) {
        const message = t('requestForm:errors.weekdaysRequired');
        context.addIssue({ code: 'custom', path: ['weekdays'], message });
      }
    })
    .transform(buildOutput);
}
