export * from './cluster.ts';
export * from './launch-server.ts';
export * from './member.ts';
export * from './scratch-database.ts';
export * from './server-process.ts';
export * from './market-stall.ts';
