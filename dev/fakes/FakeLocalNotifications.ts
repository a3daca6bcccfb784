import type { NotificationItem } from '../../src/api';
import type { LocalNotifications } from '../../src/services';

type Listener = (item: NotificationItem) => void;

export class FakeLocalNotifications implements LocalNotifications {
  isPermissionGranted = true;
  displayedItems: NotificationItem[] = [];
  private readonly listeners = new Set<Listener>();

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  hasPermission(): Promise<boolean> {
    return Promise.resolve(this.isPermissionGranted);
  }

  show(item: NotificationItem): Promise<void> {
    this.displayedItems.push(item);
    return Promise.resolve();
  }

  dismiss(notificationId: string): Promise<void> {
    this.displayedItems = this.displayedItems.filter((item) => item.id !== notificationId);
    return Promise.resolve();
  }

  dismissAll(): Promise<void> {
    this.displayedItems = [];
    return Promise.resolve();
  }

  onPress(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  press(item: NotificationItem): void {
    this.listeners.forEach((listener) => listener(item));
  }
}
