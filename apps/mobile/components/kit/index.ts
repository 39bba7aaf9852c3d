// The form, paged list and sheet are imported by file, so that screens without them load less.
export * from './button';
export * from './choices';
export * from './dialog';
export * from './field';
export * from './icon';
export * from './layout';
export * from './marks';
export * from './photo';
export * from './product-line';
export * from './rows';
export * from './screen';
export * from './states';
export * from './text';
export * from './theme';
export * from './toggles';
