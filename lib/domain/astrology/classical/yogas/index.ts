export * from './resolve-yogas';
export type { YogaChart, YogaPlacement, YogaRule } from './yoga-placement';
export * from './yoga-rules';
