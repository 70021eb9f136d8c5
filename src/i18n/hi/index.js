export { default as account } from './account.json';
export { default as auth } from './auth.json';
export { default as city } from './city.json';
export { default as common } from './common.json';
export { default as enums } from './enums.json';
export { default as errors } from './errors.json';
export { default as home } from './home.json';
