import type { RegisterRoutes } from '../SessionRouter';

export const registerReportsRoutes: RegisterRoutes<object> = () => ({});
