export * from './colors';
export * from './enums';
export * from './limits';
export * from './spacing';
export * from './typography';
