export * from './errorText';
export * from './freight';
export * from './time';
export * from './useNow';
