export type { ImageRequest } from './CanvasBoard';
export { CanvasView } from './CanvasView';
