export * from './collections';
export * from './distance';
export * from './links';
export * from './phone';
export * from './text';
export * from './time';
