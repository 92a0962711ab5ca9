export * from './errorText';
export * from './freight';
export * from './hasText';
export * from './options';
export * from './percent';
export * from './reasons';
export * from './time';
