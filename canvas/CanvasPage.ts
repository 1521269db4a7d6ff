import Konva from 'konva';

import type { ImageShape, ServerEvent } from '@/lib/api';
import type { CanvasCommand, CanvasMessage, CanvasSettings } from '@/lib/canvasBridge';

import { CanvasApi, RefusalError } from './CanvasApi';
import { CanvasDocument } from './CanvasDocument';
import { CanvasSocket } from './CanvasSocket';
import { generateId } from './generateId';
import { type Drag, listenForGestures } from './gestures';
import { RemotePointers } from './RemotePointers';
import { sendUntilAnswered } from './retry';
import { Scene } from './Scene';
import { startToolDrag, TOOL_SIZES } from './tools';
import type { Point } from './types';
import { Viewport } from './Viewport';

const IMAGE_LONG_EDGE = 1000;
const IMAGE_GAP = 60;

/** Connects the document to the server, the screen and the app's commands. */
export class CanvasPage {
  private readonly api = new CanvasApi(() => this.settings.token);
  private readonly canvasDocument = new CanvasDocument(() => this.handleChange());
  private readonly stage = new Konva.Stage({
    container: document.body.appendChild(document.createElement('div')),
  });
  private readonly viewport = new Viewport(this.stage);
  private readonly scene = new Scene(this.stage, (assetId) => this.loadImage(assetId));
  private readonly remotePointers = new RemotePointers(this.scene, this.viewport);
  private readonly socket = new CanvasSocket(this.api.getToken, {
    onEvent: (event) => this.handleEvent(event),
    onDisconnected: () => this.reportStatus(),
  });
  private isSending = false;

  constructor(
    private settings: CanvasSettings,
    private readonly postMessage: (message: CanvasMessage) => void,
  ) {
    new ResizeObserver(() => this.resizeStage()).observe(document.body);
    listenForGestures(document.body, this.viewport, (point) => this.startDrag(point));
    this.socket.connect();
  }

  runCommand(command: CanvasCommand): void {
    switch (command.type) {
      case 'configure':
        return this.applySettings(command.settings);
      case 'addText':
        return this.addText(command.position, command.text);
      case 'placeImage':
        return this.placeImage(command.assetId, command.aspectRatio);
      case 'undo':
        return this.canvasDocument.undoChange();
      case 'fitContent':
        this.viewport.isFollowing = true;
        return this.followContent();
      case 'takeSnapshot':
        return this.postMessage({ type: 'snapshot', jpegBase64: this.scene.takeSnapshot() });
    }
  }

  private applySettings(settings: CanvasSettings): void {
    const haveAssetsChanged = settings.assetIds.join() !== this.settings.assetIds.join();
    this.settings = settings;
    if (haveAssetsChanged) this.reloadElements();
  }

  private addText(position: Point, text: string): void {
    const size = TOOL_SIZES.text / this.viewport.scale;
    this.canvasDocument.addElement({
      id: generateId(),
      shape: { kind: 'text', color: this.settings.color, size, position, text },
    });
  }

  /** Shows the asset, after adding it to the right of the content unless it is already there. */
  private placeImage(assetId: string, aspectRatio: number): void {
    const existing = this.canvasDocument
      .listElements()
      .map(({ shape }) => shape)
      .filter((shape) => shape.kind === 'image')
      .find((shape) => shape.assetId === assetId);
    const bounds = this.scene.getContentBounds();
    const shape: ImageShape = existing ?? {
      kind: 'image',
      assetId,
      position: bounds ? [bounds.x + bounds.width + IMAGE_GAP, bounds.y] : [0, 0],
      width: IMAGE_LONG_EDGE * Math.min(aspectRatio, 1),
      height: IMAGE_LONG_EDGE / Math.max(aspectRatio, 1),
    };
    if (!existing) this.canvasDocument.addElement({ id: generateId(), shape });
    this.viewport.isFollowing = false;
    this.viewport.fitArea({ ...shape, x: shape.position[0], y: shape.position[1] });
  }

  private startDrag(point: Point): Drag {
    const { canvasDocument, scene, viewport, settings } = this;
    return startToolDrag(settings.tool, point, {
      canvasDocument,
      scene,
      viewport,
      color: settings.color,
      requestText: (position) => this.postMessage({ type: 'textRequested', position }),
      showPointer: (position, draft) => {
        scene.showDraft(settings.userId, draft);
        this.socket.sendPointer({ position, draft });
      },
    });
  }

  private handleEvent(event: ServerEvent): void {
    if (event.type === 'ready') this.reloadElements();
    if (event.type === 'canvas.element') this.canvasDocument.receiveElement(event.element);
    if (event.type === 'canvas.pointer' && event.userId !== this.settings.userId) {
      this.remotePointers.showPointer(event, this.settings.names[event.userId] ?? '');
    }
  }

  private handleChange(): void {
    this.scene.showElements(this.canvasDocument.listElements());
    this.followContent();
    this.reportStatus();
    void this.sendNextChange();
  }

  /** Settling a change notifies `handleChange`, which sends the next one. */
  private async sendNextChange(): Promise<void> {
    const [change] = this.canvasDocument.unsentChanges;
    if (!change || this.isSending) return;
    this.isSending = true;
    const result = await sendUntilAnswered(() => this.api.sendChange(change));
    this.isSending = false;
    const isRefused = result instanceof RefusalError;
    if (isRefused) this.postMessage({ type: 'refused', code: result.problem.code });
    this.canvasDocument.settleChange(isRefused ? null : result);
  }

  private reloadElements(): void {
    void sendUntilAnswered(() =>
      this.canvasDocument.reloadElements(() => this.api.fetchElements()),
    );
  }

  private async loadImage(assetId: string): Promise<ImageBitmap | undefined> {
    const result = await sendUntilAnswered(() => this.api.fetchImage(assetId));
    return result instanceof RefusalError ? undefined : result;
  }

  private resizeStage(): void {
    this.stage.size({ width: innerWidth, height: innerHeight });
    this.followContent();
  }

  private followContent(): void {
    if (this.viewport.isFollowing) this.viewport.fitArea(this.scene.getContentBounds());
  }

  private reportStatus(): void {
    const { isLoaded, canUndo, unsentChanges } = this.canvasDocument;
    this.postMessage({
      type: 'status',
      isLoaded,
      canUndo,
      isConnected: this.socket.isConnected,
      isEmpty: this.canvasDocument.listElements().length === 0,
      hasUnsentChanges: unsentChanges.length > 0,
    });
  }
}
