/** A phone's screen reader takes its language from the system settings. */
export function setContentLanguage(_language: string): void {}
