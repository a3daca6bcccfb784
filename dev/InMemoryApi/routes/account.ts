import type { RegisterRoutes } from '../SessionRouter';

export const registerAccountRoutes: RegisterRoutes<object> = () => ({});
