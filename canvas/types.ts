import type { CanvasElementCreate } from '@/lib/api';

export type Element = CanvasElementCreate;
export type Shape = Element['shape'];
export type Point = [number, number];

export type Change =
  { type: 'add'; element: Element } | { type: 'setErased'; element: Element; isErased: boolean };
