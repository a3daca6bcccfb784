import type { RegisterRoutes } from '../SessionRouter';

export const registerRecordsRoutes: RegisterRoutes<object> = () => ({});
