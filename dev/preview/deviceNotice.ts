const NOTICE_DURATION_MS = 4_000;

/** Describes an action that a phone would hand to another app. */
export function showDeviceNotice(text: string): Promise<void> {
  const notice = Object.assign(document.createElement('div'), {
    className: 'device-notice',
    role: 'status',
    textContent: text,
  });
  document.body.append(notice);
  setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
  return Promise.resolve();
}
