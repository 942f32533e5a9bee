import { createJobQueue } from './job-queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function answer({ bridge }) {
  const { args } = await bridge.nextJob();
  await bridge.finishJob({ result: args[0] * 2 });
}

test('holds jobs until the page is ready, and gives them in order', async () => {
  const queue = createJobQueue();
  expect(queue.currentPage()).toBeNull();
  const results = Promise.all([queue.run('double', 1), queue.run('double', 2)]);
  await answer(queue.currentPage());
  await answer(queue.currentPage());
  expect(await results).toEqual([2, 4]);
  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  ['dies', (page) => page.onGone()],
  ['falls silent', () => jest.advanceTimersByTime(60_000)],
])('gives the job to a new page when the first %s, and ignores the first', async (_name, lose) => {
  const queue = createJobQueue();
  const result = queue.run('double', 4);
  const first = queue.currentPage();
  await first.bridge.nextJob();
  lose(first);
  await first.bridge.finishJob({ result: 'late' });
  await answer(queue.currentPage());
  expect(await result).toBe(8);
});

test('gives up on a job that keeps ending its page, and goes on to the next', async () => {
  const queue = createJobQueue();
  const [fatal, next] = [queue.run('double', 1), queue.run('double', 2)];
  for (let attempt = 0; attempt < 3; attempt++) queue.currentPage().onGone();
  await expect(fatal).rejects.toThrow('kept stopping');
  await answer(queue.currentPage());
  expect(await next).toBe(4);
});

test('replaces a page that died while idle only when there is work again', async () => {
  const queue = createJobQueue();
  await Promise.all([queue.run('double', 1), answer(queue.currentPage())]);
  void queue.currentPage().bridge.nextJob();
  queue.currentPage().onGone();
  expect(queue.currentPage()).toBeNull();
  const [result] = await Promise.all([queue.run('double', 3), answer(queue.currentPage())]);
  expect(result).toBe(6);
});
