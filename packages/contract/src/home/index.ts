import { drawingEndpoints } from './drawings.ts';

export const homeEndpoints = { ...drawingEndpoints };
