// Crashlytics has no SDK for browsers.

export function setCrashMember(_memberId: string | undefined): void {}

export function logForCrashes(_line: string): void {}

export function reportError(_error: unknown): void {}
