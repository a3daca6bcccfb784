import type { EarlierPatient, VisitDetail } from '../../api';
import { formatPhone, type TimeContext } from '../../utils';
import type { RequestFormValues } from './schema';
import { getDefaultWindow } from './visitWindow';

type Patient = Omit<EarlierPatient, 'lastWindowStart'>;
type PatientValues = Pick<
  RequestFormValues,
  'patientName' | 'patientPhone' | 'address' | 'addressUnit' | 'accessNotes'
>;

const NO_RECURRENCE = { isRepeating: false, weekdays: [], weekCount: 4 };

export function createEmptyValues(timeContext: TimeContext): RequestFormValues {
  return {
    patientName: '',
    patientPhone: '',
    address: { text: '', place: null },
    addressUnit: '',
    accessNotes: '',
    providerType: 'nurse',
    requiredSkills: [],
    ...getDefaultWindow(timeContext),
    durationMin: '45',
    urgency: 'routine',
    notes: '',
    ...NO_RECURRENCE,
  };
}

export function getPatientValues(patient: Patient, phoneRegion: string): PatientValues {
  const { patientName, address, addressUnit, accessNotes, lat, lng, geocodePrecision } = patient;
  const place = { label: address, lat, lng, geocodePrecision, addressUnit: '' };
  return {
    patientName,
    patientPhone: formatPhone(patient.patientPhone, phoneRegion),
    address: { text: address, place },
    addressUnit,
    accessNotes,
  };
}

export function getRequestValues(request: VisitDetail, phoneRegion: string): RequestFormValues {
  const { providerType, requiredSkills, windowStart, windowEnd, urgency, notes } = request;
  return {
    ...getPatientValues(request, phoneRegion),
    providerType,
    requiredSkills,
    windowStart,
    windowEnd,
    durationMin: String(request.durationMin),
    urgency,
    notes,
    ...NO_RECURRENCE,
  };
}

/** Returns the fields of `values` that differ from `baseValues`. */
export function getChangedValues(
  values: RequestFormValues,
  baseValues: RequestFormValues,
): Partial<RequestFormValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) =>
        JSON.stringify(value) !== JSON.stringify(baseValues[name as keyof RequestFormValues]),
    ),
  );
}
