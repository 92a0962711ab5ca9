export { default as common } from './common';
export { default as errors } from './errors';
export { default as shell } from './shell';
