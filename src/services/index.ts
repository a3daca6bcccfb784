export { isPermissionRequestPending, trackPermissionRequest } from './permissionPrompts';
export { ServicesContext, useServices } from './ServicesContext';
export { SocketConnection } from './SocketConnection';
export { createSocketPushService } from './socketPushService';
export type * from './types';
