import { again } from './main-screens.ts';

export default again('wide', ['home', 'size-picker-buy', 'trade-cancel'], { width: 1024 });
