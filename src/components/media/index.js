export * from './MediaField';
export * from './MediaSourceButtons';
