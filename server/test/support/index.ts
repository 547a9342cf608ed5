export * from './client';
export * from './database';
export * from './prints';
export * from './server';
export * from './socket';
