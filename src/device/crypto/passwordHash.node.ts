export * from './passwordHash.web';
