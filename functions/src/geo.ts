export * from './roads';
