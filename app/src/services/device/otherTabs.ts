/** Tells of each key that another browser tab stores or removes. A phone runs one copy of the app. */
export function onStoredElsewhere(_listener: (key: string) => void): void {}
