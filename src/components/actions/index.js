export * from './ContactButtons';
export * from './ShareButton';
export * from './ShortlistButton';
