export * from './BottomSheet';
export * from './ConfirmationDialog';
export * from './ModalWindow';
export * from './OptionSheet';
export * from './SearchableSheet';
export * from './Toast';
