import { randomUUID } from 'node:crypto';

import type {
  AvailabilitySlot,
  CreatedInvite,
  ProviderProfileInput,
  SignedInAccount,
  SignUpInput,
  VisitDetail,
  RequestInput,
} from '../../src/api/generated';
import { type ApiClient, createApiClient } from './api-client';
import { getMondayTime, TIMEZONE } from './time';

export const PASSWORD = 'correct horse battery';
const SKILLS = ['Wound care', 'IV therapy', 'Catheter care'];

const BASE = { lat: 38.9, lng: -77.03 };
const KM_PER_DEGREE_OF_LATITUDE = 111.195;
const MONDAY_8_TO_16: AvailabilitySlot = { weekday: 1, startMinute: 480, endMinute: 960 };

export interface TestUser {
  id: string;
  email: string;
  account: SignedInAccount;
  /** Calls the API with this user's token. */
  api: ApiClient;
  apiUrl: string;
}

interface InviteOptions {
  displayName?: string;
  isAdmin?: boolean;
}

/** A worker's tests share one database, so each account needs an address of its own. */
export function createEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@lakeside.example`;
}

/** Returns the coordinates `distanceKm` north of the providers' default base. */
export function getCoordinatesAt(distanceKm: number) {
  return { lat: BASE.lat + distanceKm / KM_PER_DEGREE_OF_LATITUDE, lng: BASE.lng };
}

async function createUser(apiUrl: string, path: string, body: object): Promise<TestUser> {
  const account = await createApiClient(apiUrl).post<SignedInAccount>(path, body);
  const { id, email } = account.user;
  return {
    id,
    email: email as string,
    account,
    api: createApiClient(apiUrl, account.token),
    apiUrl,
  };
}

export function signInUser(server: { url: string }, email: string, password: string) {
  return createUser(server.url, '/auth/login', { email, password });
}

/** Signs up a new organisation that has SKILLS, and returns its admin. */
export async function createAgency(
  server: { url: string },
  overrides: Partial<SignUpInput> = {},
): Promise<TestUser> {
  const admin = await createUser(server.url, '/auth/signup', {
    email: createEmail(),
    password: PASSWORD,
    displayName: 'Dana Kessler',
    organisationName: 'Lakeside Home Health',
    timezone: TIMEZONE,
    phoneRegion: 'US',
    ...overrides,
  });
  await admin.api.put('/organisation/skills', { skills: SKILLS });
  return admin;
}

/** Invites a user and accepts the invite. A provider has no profile yet. */
export async function createMember(
  admin: TestUser,
  role: 'case_manager' | 'provider',
  { displayName = 'Owen Fitzgerald', isAdmin = false }: InviteOptions = {},
): Promise<TestUser> {
  const { inviteToken } = await admin.api.post<CreatedInvite>('/auth/invite', {
    email: createEmail(),
    role,
    isAdmin,
  });
  return createUser(admin.apiUrl, '/auth/accept-invite', {
    inviteToken,
    password: PASSWORD,
    displayName,
  });
}

/** By default a nurse verified in wound care, within 10 km, on Mondays from 08:00 to 16:00. */
export async function createProvider(
  admin: TestUser,
  {
    displayName = 'Priya Nair',
    skills = ['Wound care'],
    verifiedSkills = skills,
    ...overrides
  }: Partial<ProviderProfileInput> & { displayName?: string; verifiedSkills?: string[] } = {},
): Promise<TestUser> {
  const provider = await createMember(admin, 'provider', { displayName });
  await provider.api.put('/me/provider-profile', {
    providerType: 'nurse',
    skills,
    baseAddress: '1100 13th St NW, Washington, DC 20005',
    baseLat: BASE.lat,
    baseLng: BASE.lng,
    radiusKm: 10,
    phone: '+12025550177',
    availability: [MONDAY_8_TO_16],
    ...overrides,
  });
  await admin.api.put(`/team/${provider.id}/verified-skills`, { verifiedSkills });
  return provider;
}

/** A 45-minute wound-care visit 5 km away, on Monday between 10:00 and 11:00. */
export function buildRequestInput(): RequestInput {
  return {
    patientName: 'June Whitaker',
    patientPhone: '+12025550142',
    address: '4520 13th St NW, Washington, DC 20011',
    ...getCoordinatesAt(5),
    accessNotes: 'Side door. Ring twice.',
    providerType: 'nurse',
    requiredSkills: ['Wound care'],
    windowStart: getMondayTime('10:00'),
    windowEnd: getMondayTime('11:00'),
    durationMin: 45,
    urgency: 'routine',
    notes: '',
  };
}

export function createVisitRequest(
  manager: TestUser,
  overrides: Partial<RequestInput> = {},
): Promise<VisitDetail> {
  return manager.api.post('/requests', { ...buildRequestInput(), ...overrides });
}

/** Has `provider` take an open request through every step up to and including `lastStep`. */
export async function advanceVisit(
  provider: TestUser,
  request: { id: string; version: number },
  lastStep: 'accept' | 'en-route' | 'check-in' | 'complete',
): Promise<void> {
  const bodyByStep = {
    accept: { version: request.version },
    'en-route': {},
    'check-in': {},
    complete: { visitNote: 'Dressing changed, healing well.' },
  };
  for (const [step, body] of Object.entries(bodyByStep)) {
    await provider.api.post(`/requests/${request.id}/${step}`, body);
    if (step === lastStep) {
      return;
    }
  }
}
