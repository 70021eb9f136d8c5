export * from './BlockBuyerButton';
export * from './BlockGuard';
export * from './StateMismatchNotice';
export * from './TrustActions';
export * from './UnblockButton';
