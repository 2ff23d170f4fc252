// A browser's own ways to leave a page. On a phone, Back reaches a sheet through its modal.

export function useUnloadQuestion(_isDirty: boolean): void {}

export function useBackInSheet(_isDirty: boolean, _onBack: () => void): void {}
