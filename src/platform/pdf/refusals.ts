import { Problem } from '../../domain/problem';

/** Only an error's message survives the trip from a worker or a web view, so it names the cause. */
const DETAILS = {
  'pdf-password': 'It needs a password. Save a copy without one and import that.',
  'pdf-protected': 'It is locked to another app or person. Ask the sender for an unlocked copy.',
  'pdf-damaged': 'The file is damaged or incomplete. Get a new copy and try again.',
};

export function refusal(cause: keyof typeof DETAILS): Error {
  return new Error(cause);
}

export function explainRefusal(error: unknown): never {
  const cause = error instanceof Error ? error.message : '';
  if (!Object.hasOwn(DETAILS, cause)) throw error;
  throw new Problem(
    'bad-input',
    "This PDF can't be opened.",
    DETAILS[cause as keyof typeof DETAILS],
  );
}
