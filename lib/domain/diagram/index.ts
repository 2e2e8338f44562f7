export { drawGrid, type GridOptions } from './draw-grid';
export { drawHouse } from './draw-house';
export * from './geometry';
export * from './houses';
export { placeLabels } from './label-layout';
export { UNCERTAINTY_MARK } from './label-text';
export { escapeXml, renderDiagramSvg } from './render-svg';
export type { Shape } from './shapes';
export * from './window-content';
