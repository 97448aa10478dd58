export * from './cautions';
export * from './goals';
export * from './profile';
