/** Stops the copy of a page that could carry something the user did not see, or look different. */
export class Unsafe extends Error {}
