import { say } from '../kit/language.ts';
import type { ConsolePage } from '../kit/page.ts';
import { Holidays } from './holidays.tsx';
import { IntakeQueue } from './intake-queue.tsx';
import { Intake } from './intake.tsx';
import { PickList } from './pick-list.tsx';
import { UnitReturns } from './unit-returns.tsx';

const handlers = ['inspector', 'operations'] as const;

export const warehousePages: ConsolePage[] = [
  { path: '/intake', title: say('창고 입고', 'Warehouse intake'), roles: handlers, Component: IntakeQueue },
  { path: '/intake/:requestId', title: say('입고 처리', 'Intake'), roles: handlers, Component: Intake },
  { path: '/pick-list', title: say('오늘 출고', 'Pick list'), roles: ['operations'], Component: PickList },
  {
    path: '/warehouse-returns',
    title: say('창고 반송', 'Warehouse returns'),
    roles: ['operations'],
    Component: UnitReturns,
  },
  { path: '/holidays', title: say('공휴일', 'Holidays'), roles: ['operations'], Component: Holidays },
];
