export * from './places';
export * from './roads';
export * from './routing';
