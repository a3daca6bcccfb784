import { createManagerAccount } from './fixtures/accounts';
import { registerAccessLogRoutes } from './routes/accessLog';
import { registerAccountRoutes } from './routes/account';
import { registerAdminRoutes } from './routes/admin';
import { registerAuthRoutes } from './routes/auth';
import { registerManagerRoutes } from './routes/manager';
import { registerNotificationsRoutes } from './routes/notifications';
import { registerProviderRoutes } from './routes/provider';
import { registerRecordsRoutes } from './routes/records';
import { registerReportsRoutes } from './routes/reports';
import { registerRequestFormRoutes } from './routes/requestForm';
import { SessionRouter } from './SessionRouter';

/** The API for Jest. It returns what a test arranges and repeats none of the server's rules. */
export class InMemoryApi extends SessionRouter {
  readonly accessLogData = registerAccessLogRoutes(this);
  readonly accountData = registerAccountRoutes(this);
  readonly adminData = registerAdminRoutes(this);
  readonly authData = registerAuthRoutes(this);
  readonly managerData = registerManagerRoutes(this);
  readonly notificationsData = registerNotificationsRoutes(this);
  readonly providerData = registerProviderRoutes(this);
  readonly recordsData = registerRecordsRoutes(this);
  readonly reportsData = registerReportsRoutes(this);
  readonly requestFormData = registerRequestFormRoutes(this);

  constructor(account = createManagerAccount()) {
    super(account);
  }
}
