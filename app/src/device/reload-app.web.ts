/** Loads the start page, since the current address may be the one that fails. */
export function reloadApp(): void {
  location.replace('/');
}
