export * from './FilterBar';
export * from './ProductFilterSheet';
export * from './ScopeSuggestions';
export * from './SortChip';
