import type { RegisterRoutes } from '../SessionRouter';

export const registerRequestFormRoutes: RegisterRoutes<object> = () => ({});
