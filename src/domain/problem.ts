export type ProblemKind =
  | 'storage-full'
  | 'cancelled'
  | 'camera-denied'
  | 'bad-input'
  | 'not-found'
  | 'no-form'
  | 'open-elsewhere'
  | 'database-newer'
  | 'database-damaged';

/** A failure that the user can understand. `message` and `detail` are shown as they are. */
export class Problem extends Error {
  constructor(
    readonly kind: ProblemKind,
    message: string,
    readonly detail?: string,
  ) {
    super(message);
    this.name = 'Problem';
  }
}

export function isProblem(error: unknown, kind: ProblemKind): error is Problem {
  return error instanceof Problem && error.kind === kind;
}

export function storageFull(): Problem {
  return new Problem(
    'storage-full',
    'Not enough storage',
    'Free some space on this device, then try again.',
  );
}

export function cameraDenied(): Problem {
  return new Problem(
    'camera-denied',
    'The camera is turned off for this app.',
    'The app needs the camera to take photos. Allow it in Settings.',
  );
}

/** The user chose to stop, so there is nothing to tell them. */
export function cancelled(): Problem {
  return new Problem('cancelled', 'Cancelled');
}

/** Hermes's AbortSignal has no `throwIfAborted`. */
export function stopIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw cancelled();
}

export function databaseDamaged(): Problem {
  return new Problem(
    'database-damaged',
    'Your saved data can’t be read',
    'The app’s database is damaged. Your photos and plans have not been removed.',
  );
}

export function openElsewhere(): Problem {
  return new Problem(
    'open-elsewhere',
    'The app is open in another tab',
    'It can be used in one tab at a time.',
  );
}
