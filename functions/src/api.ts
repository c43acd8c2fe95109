export * from './account';
export * from './hazards';
export * from './reports';
