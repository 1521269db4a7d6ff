import type { ReactElement } from 'react';

export interface PagerProps {
  pageIndex: number;
  isSwipeEnabled: boolean;
  /** The pages, which all stay mounted. */
  children: ReactElement[];
  onPageChange(pageIndex: number): void;
}
