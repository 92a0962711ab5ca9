export { default as account } from './account';
export { default as auth } from './auth';
export { default as common } from './common';
export { default as errors } from './errors';
export { default as inbox } from './inbox';
export { default as map } from './map';
export { default as money } from './money';
export { default as shell } from './shell';
