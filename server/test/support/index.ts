export * from './client';
export * from './clock';
export * from './database';
export * from './prints';
export * from './scene';
export * from './server';
export * from './smtp';
export * from './socket';
