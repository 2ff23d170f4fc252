import { useEffect, useRef, type RefObject } from 'react';

/** Has the browser ask before it closes, reloads or leaves the app. */
export function useUnloadQuestion(isDirty: boolean): void {
  useEffect(() => {
    if (!isDirty) return undefined;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [isDirty]);
}

interface OpenSheet {
  isDirty: boolean;
  onBack: () => void;
  entry: { state: unknown; url: string };
}

const openSheets = new Set<RefObject<OpenSheet | undefined>>();

// Added at loading, so that it hears of Back before the navigator does.
window.addEventListener('popstate', (event) => {
  const sheets = [...openSheets].map(({ current }) => current);
  const top = sheets.at(-1);
  if (!top || !sheets.some((sheet) => sheet?.isDirty)) return;
  event.stopImmediatePropagation();
  history.pushState(top.entry.state, '', top.entry.url);
  top.onBack();
});

/** While something is typed in a sheet, the browser's Back goes to the top sheet, as Android's does. */
export function useBackInSheet(isDirty: boolean, onBack: () => void): void {
  const sheet = useRef<OpenSheet>(undefined);
  useUnloadQuestion(isDirty);
  useEffect(() => {
    sheet.current = { isDirty, onBack, entry: { state: history.state, url: location.href } };
  });
  useEffect(() => {
    openSheets.add(sheet);
    return () => void openSheets.delete(sheet);
  }, []);
}
