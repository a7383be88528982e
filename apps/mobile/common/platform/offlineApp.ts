/** A phone has the app installed, and its store brings new releases. */
export function keepAppOffline(): void {}

export function lookForRelease(): void {}
