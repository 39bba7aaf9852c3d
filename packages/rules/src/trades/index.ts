export * from './banks.ts';
export * from './carriers.ts';
export * from './chart.ts';
export * from './checklists.ts';
export * from './penalties.ts';
export * from './states.ts';
