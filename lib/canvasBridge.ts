import { z } from 'zod';

export type CanvasTool = 'pen' | 'highlighter' | 'arrow' | 'text' | 'eraser' | 'pan';

export interface CanvasSettings {
  token: string;
  userId: string;
  tool: CanvasTool;
  color: string;
  /** Display names by user id, for the cursors. */
  names: Record<string, string>;
  /** The session's assets that the member may see. The page reloads its images when they change. */
  assetIds: string[];
}

/** A message from the app to the canvas page. */
export type CanvasCommand =
  | { type: 'configure'; settings: CanvasSettings }
  | { type: 'addText'; position: [number, number]; text: string }
  | { type: 'placeImage'; assetId: string; aspectRatio: number }
  | { type: 'undo' }
  | { type: 'fitContent' }
  | { type: 'takeSnapshot' };

const zStatus = z.object({
  type: z.literal('status'),
  isLoaded: z.boolean(),
  isConnected: z.boolean(),
  isEmpty: z.boolean(),
  canUndo: z.boolean(),
  hasUnsentChanges: z.boolean(),
});

export const zCanvasMessage = z.discriminatedUnion('type', [
  zStatus,
  z.object({ type: z.literal('textRequested'), position: z.tuple([z.number(), z.number()]) }),
  z.object({ type: z.literal('snapshot'), jpegBase64: z.string() }),
  z.object({ type: z.literal('refused'), code: z.string() }),
]);

export type CanvasStatus = z.infer<typeof zStatus>;
/** A message from the canvas page to the app. */
export type CanvasMessage = z.infer<typeof zCanvasMessage>;
