export * from './BottomSheet';
export * from './ConfirmationDialog';
export * from './OptionSheet';
export * from './SearchableSheet';
export * from './Toast';
