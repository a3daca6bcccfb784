import type { RegisterRoutes } from '../SessionRouter';

export const registerAuthRoutes: RegisterRoutes<object> = () => ({});
