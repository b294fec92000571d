/** Tells the browser's screen reader and translator which language the page is in. */
export function setContentLanguage(language: string): void {
  document.documentElement.lang = language;
}
