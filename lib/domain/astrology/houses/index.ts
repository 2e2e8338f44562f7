export * from './cusps';
export * from './gulika';
export * from './kp';
export * from './sripati';
