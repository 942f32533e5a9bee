import { openElsewhere } from '../../domain/problem';

/** After a reload, the page that is leaving can hold its lock for a moment longer. */
const RELOAD_GRACE_MS = 2000;
const RETRY_MS = 50;

type Release = () => void;

function tryLock(name: string, options: LockOptions, onLost: () => void): Promise<Release | null> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(name, options, (lock) =>
        lock ? new Promise<void>((release) => resolve(release)) : resolve(null),
      )
      .catch((error: Error) => (error.name === 'AbortError' ? onLost() : reject(error)));
  });
}

export async function holdTabLock(
  name: string,
  takeOver: boolean,
  onLost: () => void,
): Promise<Release> {
  const deadline = performance.now() + RELOAD_GRACE_MS;
  for (;;) {
    const isLastTry = performance.now() > deadline;
    const release = await tryLock(name, takeOver ? { steal: true } : { ifAvailable: true }, onLost);
    if (release) return release;
    if (isLastTry) throw openElsewhere();
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS));
  }
}
