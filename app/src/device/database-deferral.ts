/** SQLite is part of the phone app, so opening it at start-up downloads nothing. */
export const shouldDeferDatabase = (): Promise<boolean> => Promise.resolve(false);
