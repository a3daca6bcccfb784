import type { NotificationItem } from '../src/api';
import type { PushService } from '../src/services';

type Listener = (notification: NotificationItem) => void;

/** A `PushService` that emits messages on demand. */
export class FakePush implements PushService {
  isPermissionGranted = true;
  private readonly listeners = new Set<Listener>();

  register(): Promise<string | null> {
    return Promise.resolve(this.isPermissionGranted ? 'fake-push-token' : null);
  }

  onMessage(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emit(notification: NotificationItem): void {
    this.listeners.forEach((listener) => listener(notification));
  }
}
