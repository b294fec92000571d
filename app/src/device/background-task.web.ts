// A closed page runs nothing, and an open one sends by itself.
export function defineBackgroundTask(): void {}

export async function setBackgroundTaskEnabled(): Promise<void> {}
