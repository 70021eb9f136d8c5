export * from './BlockDialog';
export * from './BlockGuard';
export * from './StateMismatchNotice';
export * from './TrustActions';
export * from './UnblockButton';
