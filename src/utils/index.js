export * from './enumOptions';
export * from './errors';
export * from './numbers';
export * from './prices';
export * from './selection';
export * from './text';
export * from './time';
