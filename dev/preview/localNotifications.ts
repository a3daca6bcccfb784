import type { NotificationItem } from '../../src/api';
import type { LocalNotifications } from '../../src/services';

const BANNER_DURATION_MS = 6_000;

const pressListeners = new Set<(item: NotificationItem) => void>();

function removeBanners(selector: string): Promise<void> {
  document.querySelectorAll(selector).forEach((banner) => banner.remove());
  return Promise.resolve();
}

function createElement(tagName: string, properties: Partial<HTMLElement>): HTMLElement {
  return Object.assign(document.createElement(tagName), properties);
}

/** Draws the banner that a phone would. Only its link takes clicks, so that it blocks no control. */
export const localNotifications: LocalNotifications = {
  requestPermission: () => Promise.resolve(true),
  hasPermission: () => Promise.resolve(true),
  show(item) {
    const banner = createElement('aside', {
      id: `push-${item.id}`,
      className: 'push-banner',
      ariaLabel: 'Phone notification',
    });
    const link = createElement('a', {
      role: 'link',
      textContent: item.title,
      onclick: () => {
        banner.remove();
        pressListeners.forEach((listener) => listener(item));
      },
    });
    banner.append(link, item.body);
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
    return Promise.resolve();
  },
  dismiss: (notificationId) => removeBanners(`#push-${notificationId}`),
  dismissAll: () => removeBanners('.push-banner'),
  onPress(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
