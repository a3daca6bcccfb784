import type { Locator, Page, WebSocket } from '@playwright/test';

/** The banners that the preview draws in place of the phone's notifications. */
export function getPushBanners(page: Page): Locator {
  return page.getByRole('complementary', { name: 'Phone notification' });
}

export async function openNotifications(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Notifications/ }).click();
}

/** Reloads the app, and returns its socket once the server has reported it ready. */
export async function reloadUntilLive(page: Page): Promise<WebSocket> {
  const readySocket = new Promise<WebSocket>((resolve) => {
    page.on('websocket', (socket) =>
      socket.on('framereceived', ({ payload }) => {
        if (payload.includes('"ready"')) {
          resolve(socket);
        }
      }),
    );
  });
  await page.reload();
  return readySocket;
}
