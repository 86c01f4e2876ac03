import { drive, expect, test } from './support/app';

test('two tabs that edit one Replay before hearing of each other keep both edits', async ({
  app,
  page,
  context,
}) => {
  await context.addInitScript(() => {
    const post = BroadcastChannel.prototype.postMessage;
    BroadcastChannel.prototype.postMessage = async function (news) {
      await window.delivery;
      post.call(this, news);
    };
  });
  await app.start();
  await app.sendBill('90');
  await app.press('SAVE');
  const other = drive(await context.newPage());
  await other.page.goto('/');
  await other.tab('Replays');
  await other.press(/^Bill split/);

  const tabs = [app, other];
  for (const tab of tabs) {
    await tab.page.evaluate(() => {
      window.delivery = new Promise(done => (window.deliver = done));
    });
  }
  await app.setFormula(1, '100');
  await other.setFormula(4, '2');
  for (const tab of tabs) {
    await tab.page.evaluate(() => window.deliver());
  }
  for (const tab of tabs) {
    await expect(tab.results().last()).toHaveText('60.00');
  }
  await page.reload();
  await app.tab('Replays');
  await app.press(/^Bill split/);
  await expect(app.results().last()).toHaveText('60.00');
});
