export function onStoredElsewhere(listener: (key: string) => void): void {
  window.addEventListener('storage', ({ key }) => listener(key ?? ''));
}
