import { getMonitorRow } from './steps/monitor';
import { reloadUntilLive } from './steps/notifications';
import { createAgency, createVisitRequest, expect, test } from './support';

/** The browser times out a request on its own clock. This moves that timer to the one Playwright controls. */
function runXhrTimeoutsOnPageClock() {
  const { send } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.send = function (this: XMLHttpRequest, body) {
    const timer = setTimeout(() => this.dispatchEvent(new ProgressEvent('timeout')), this.timeout);
    this.addEventListener('loadend', () => clearTimeout(timer));
    this.timeout = 0;
    send.call(this, body);
  };
}

test('a call that gets no answer times out after 15 s, and Retry loads it', async ({
  server,
  openApp,
}) => {
  const dana = await createAgency(server);
  const request = await createVisitRequest(dana);
  const page = await openApp(dana);
  await page.clock.install();
  await page.addInitScript(runXhrTimeoutsOnPageClock);
  await reloadUntilLive(page);
  await expect(getMonitorRow(page, request)).toBeVisible();
  await page.waitForLoadState('networkidle');
  const detailUrl = `**/requests/${request.id}`;
  await page.route(detailUrl, () => undefined);
  const unansweredRequest = page.waitForRequest(detailUrl);
  await getMonitorRow(page, request).click();
  await unansweredRequest;

  await page.clock.fastForward(15_000);

  await expect(page.getByText('The server took too long to answer.')).toBeVisible({
    timeout: 5_000,
  });
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Side door. Ring twice.')).toBeVisible();
});
