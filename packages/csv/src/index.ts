export * from './csv-writing';
export * from './file-error';
export * from './import-fields';
export * from './import-options';
export * from './import-preview';
export * from './import-table';
export * from './piece-export';
export * from './table-layout';
export type { YieldControl } from './row-parsing';
