import { useWindowDimensions } from 'react-native';

export interface Layout {
  /** Under 768 wide. Between a phone and a desktop, the sections are an icon rail. */
  isPhone: boolean;
  /** From 1024 wide. */
  isDesktop: boolean;
  pagePadding: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const isPhone = width < 768;
  const isDesktop = width >= 1024;
  return { isPhone, isDesktop, pagePadding: isPhone ? 16 : 24 };
}
