import type { RegisterRoutes } from '../SessionRouter';

export const registerAdminRoutes: RegisterRoutes<object> = () => ({});
