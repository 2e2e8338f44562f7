export * from './aspects';
export * from './combustion';
export * from './dignity';
export * from './nakshatra-attributes';
export * from './relationships';
export * from './sign-attributes';
