const OPENING_MS = 400;

/** Lasts about as long as an imported plan takes to come on screen, which other work would slow. */
export function whilePlanOpens(): Promise<void> {
  return new Promise((resume) => setTimeout(resume, OPENING_MS));
}
