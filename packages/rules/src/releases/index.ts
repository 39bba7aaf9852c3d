export * from './offers.ts';
export * from './reminders.ts';
export * from './terms.ts';
export * from './timing.ts';
