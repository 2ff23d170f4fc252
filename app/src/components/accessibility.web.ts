import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { Control } from './accessibility';

const stepOfKey: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function focusNeighbour(control: HTMLElement, step: number): void {
  const group = control.closest('[role=tablist], [role=radiogroup]');
  const peers = [...(group?.querySelectorAll<HTMLElement>(`[role=${control.role}]`) ?? [])];
  peers.at((peers.indexOf(control) + step) % peers.length)?.focus();
}

/** react-native-web answers Space on buttons alone, Enter on anything but links, and no arrow. */
function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const { key, currentTarget: control } = event;
  const step = (control.role === 'tab' || control.role === 'radio') && stepOfKey[key];
  const isPress = key === (control.role === 'link' ? 'Enter' : ' ');
  if (!step && !isPress) return;
  event.preventDefault();
  if (step) focusNeighbour(control, step);
  else if (!event.repeat) control.click();
}

function setOrRemove(node: HTMLElement | null, name: string, value: string | undefined): void {
  if (value) node?.setAttribute(name, value);
  else node?.removeAttribute(name);
}

export function controlProps({ role, hint, tooltip }: Control): object {
  // react-native-web passes neither attribute on.
  function describe(node: HTMLElement | null): void {
    setOrRemove(node, 'aria-description', hint);
    setOrRemove(node, 'title', tooltip);
  }
  return {
    onKeyDown: role === 'button' ? undefined : onKeyDown,
    ref: hint === undefined && tooltip === undefined ? undefined : describe,
  };
}

// With -1, a sheet's focus trap would still stop on it.
export const outOfTabOrder: object = { tabIndex: null };

/** Puts the sheets beneath out of reach, and gives the focus back to what opened this one. */
export function useSheetFocus(): void {
  // Read while rendering, as a field in the sheet may take the focus before any effect runs.
  const [{ opener, beneath }] = useState(() => ({
    opener: document.activeElement,
    beneath: document.querySelectorAll('[aria-modal]:not([inert])'),
  }));
  useEffect(() => {
    for (const sheet of beneath) sheet.toggleAttribute('inert', true);
    return () => {
      for (const sheet of beneath) sheet.toggleAttribute('inert', false);
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [opener, beneath]);
}

/** Names the browser's tab. The heading takes the focus when the screen that had it has gone, and so is read out. */
export function usePageTitle(title: string): object {
  const { t } = useTranslation();
  const navigation = use(NavigationContext);
  const ref = useRef<HTMLElement>(null);
  useEffect(() => {
    function arrive(): void {
      document.title = t('common.pageTitle', { title });
      const focused = document.activeElement;
      if (focused === document.body || focused?.closest('[aria-hidden=true]'))
        ref.current?.focus({ preventScroll: true });
    }
    if (navigation?.isFocused() ?? true) arrive();
    return navigation?.addListener('focus', arrive);
  }, [navigation, t, title]);
  return { ref, tabIndex: -1 };
}
