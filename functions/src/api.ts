export * from './account';
export * from './hazards';
