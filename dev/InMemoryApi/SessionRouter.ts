import type { Account, SignedInAccount, SignInInput } from '../../src/api';
import { TEST_PASSWORD } from './fixtures/accounts';
import { RefusalError, Router } from './Router';

/** Adds one area's handlers, and returns the data that tests arrange and inspect. */
export type RegisterRoutes<Data> = (router: SessionRouter) => Data;

/** A router with one account and the routes that every screen needs. */
export class SessionRouter extends Router {
  constructor(public account: Account) {
    super();
    this.on('GET /health', () => ({ status: 'ok' }));
    this.on<Account>('GET /me', () => this.account);
    this.on('POST /auth/logout', () => undefined);
    this.on<SignedInAccount, SignInInput>('POST /auth/login', ({ body }) => {
      if (body.email !== this.account.user.email || body.password !== TEST_PASSWORD) {
        throw new RefusalError(401, {
          code: 'invalid_credentials',
          message: 'The e-mail address or password is incorrect.',
        });
      }
      return this.getSignedInAccount();
    });
  }

  getSignedInAccount(): SignedInAccount {
    return { ...this.account, token: `token-${this.account.user.id}` };
  }
}
