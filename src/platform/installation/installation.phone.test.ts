import { installation } from './installation';

it('keeps storage without asking, and leaves updates to the store', async () => {
  const listener = jest.fn();
  installation.start();
  installation.onUpdateReady(listener)();
  installation.warnBeforeLeaving()();

  expect(await installation.keepStorage()).toBe(true);
  expect(listener).not.toHaveBeenCalled();
});
