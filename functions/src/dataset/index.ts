export * from './folder';
export * from './roadCells';
