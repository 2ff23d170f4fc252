import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatCount } from '../locales/counts';
import { useHome } from '../services/home';
import { go } from './go';
import { useShownSections, type Section } from './section';

export interface Destination extends Omit<Section, 'count'> {
  title: string;
  /** The title with its count, for screen readers. */
  label: string;
  count: number;
  open: () => void;
}

export function useDestinations(): Destination[] {
  const { t } = useTranslation();
  const { data: home } = useHome();
  return useShownSections().map((section) => {
    const title = t(`${section.name}.title`);
    const count = (home && section.count?.(home)) ?? 0;
    const label = count > 0 ? t('common.withCount', { label: title, figure: formatCount(count) }) : title;
    return { ...section, title, label, count, open: () => go(section.screens[0].name) };
  });
}

/** Tells a screen reader which destination is open. A browser has its own word for it. */
export function currentMark(isActive: boolean): object {
  return Platform.OS === 'web'
    ? { 'aria-current': isActive ? 'page' : undefined }
    : { 'aria-selected': isActive };
}
