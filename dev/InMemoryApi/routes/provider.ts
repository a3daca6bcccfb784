import type { RegisterRoutes } from '../SessionRouter';

export const registerProviderRoutes: RegisterRoutes<object> = () => ({});
