import { again } from './main-screens.ts';

export default again('wide', ['home', 'size-picker-buy', 'trade-cancel'], (page) =>
  page.setViewportSize({ width: 1024, height: 844 }),
);
