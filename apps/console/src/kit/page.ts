import type { StaffRole } from '@hanjeong/rules';
import type { ComponentType } from 'react';

export interface ConsolePage {
  /** A react-router path. One with a parameter stays out of the menu. */
  path: string;
  title: string;
  roles: readonly StaffRole[];
  Component: ComponentType;
}
