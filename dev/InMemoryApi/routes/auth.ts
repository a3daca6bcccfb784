import type { InvitePreview, SignUpOptions } from '../../../src/api';
import type { RegisterRoutes } from '../SessionRouter';

interface AuthData {
  invite: InvitePreview;
}

export const registerAuthRoutes: RegisterRoutes<AuthData> = (router) => {
  const data: AuthData = {
    invite: {
      organisationName: 'Lakeside Home Health',
      email: 'priya@example.com',
      role: 'provider',
      isAdmin: false,
      expiresAt: '2027-01-17T14:00:00Z',
    },
  };

  router.on<SignUpOptions>('GET /auth/sign-up-options', () => ({
    timezones: [
      { name: 'America/New_York', countryName: 'United States' },
      { name: 'Europe/London', countryName: 'United Kingdom' },
    ],
    countries: [
      { code: 'GB', name: 'United Kingdom' },
      { code: 'US', name: 'United States' },
    ],
  }));
  router.on('POST /auth/signup', () => router.getSignedInAccount());
  router.on('POST /auth/invite-preview', () => data.invite);
  router.on('POST /auth/accept-invite', () => router.getSignedInAccount());
  router.on('POST /auth/forgot-password', () => undefined);
  router.on('POST /auth/reset-password', () => router.getSignedInAccount());
  return data;
};
