import type { Account, DeactivationPreview, UserOutput } from '../../../src/api';
import { createDeactivationPreview } from '../fixtures/team';
import type { RegisterRoutes } from '../SessionRouter';

interface AccountData {
  closurePreview: DeactivationPreview;
}

export const registerAccountRoutes: RegisterRoutes<AccountData> = (router) => {
  const data: AccountData = { closurePreview: createDeactivationPreview() };

  router.on<Account, Partial<UserOutput>>('PATCH /me', ({ body }) => {
    router.account = { ...router.account, user: { ...router.account.user, ...body } };
    return router.account;
  });
  router.on('POST /me/password', () => undefined);
  router.on('POST /auth/logout-all', () => undefined);
  router.on('GET /me/closure-preview', () => data.closurePreview);
  router.on('POST /me/close', () => undefined);
  return data;
};
