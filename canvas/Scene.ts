import Konva from 'konva';
import type { IRect } from 'konva/lib/types';

import { darkColors } from '@/constants/theme';

import { createNode } from './shapes';
import type { Element, Point } from './types';

const SNAPSHOT_LONG_EDGE = 2048;
const SNAPSHOT_MARGIN_RATIO = 0.04;

/** Draws the elements, with images below everything else, and the drafts above them. */
export class Scene {
  private readonly images = new Konva.Group();
  private readonly drawings = new Konva.Group();
  private readonly content = new Konva.Group().add(this.images, this.drawings);
  private readonly draftLayer = new Konva.Layer({ listening: false });
  private readonly entries = new Map<string, { element: Element; node: Konva.Shape }>();
  private readonly draftsByAuthor = new Map<string, Konva.Shape>();

  constructor(
    private readonly stage: Konva.Stage,
    private readonly loadImage: (assetId: string) => Promise<ImageBitmap | undefined>,
  ) {
    stage.add(new Konva.Layer().add(this.content), this.draftLayer);
  }

  showElements(elements: Element[]): void {
    const visibleIds = new Set(elements.map(({ id }) => id));
    for (const [id, { node }] of this.entries) {
      if (visibleIds.has(id)) continue;
      node.destroy();
      this.entries.delete(id);
    }
    this.arrangeGroup(
      this.images,
      elements.filter(({ shape }) => shape.kind === 'image'),
    );
    this.arrangeGroup(
      this.drawings,
      elements.filter(({ shape }) => shape.kind !== 'image'),
    );
    for (const [authorId, node] of this.draftsByAuthor) {
      if (visibleIds.has(node.id())) this.showDraft(authorId, null);
    }
  }

  showDraft(authorId: string, draft: Element | null): void {
    this.draftsByAuthor.get(authorId)?.destroy();
    this.draftsByAuthor.delete(authorId);
    if (!draft || this.entries.has(draft.id)) return;
    const node = createNode(draft.shape).id(draft.id);
    this.draftsByAuthor.set(authorId, node);
    this.draftLayer.add(node);
  }

  findElementAt([x, y]: Point): Element | undefined {
    return this.entries.get(this.stage.getIntersection({ x, y })?.id() ?? '')?.element;
  }

  /** Returns the bounds of all elements in canvas coordinates, or null when there are none. */
  getContentBounds(): IRect | null {
    return this.entries.size > 0 ? this.content.getClientRect({ relativeTo: this.stage }) : null;
  }

  /** Returns all elements as a base64 JPEG, whatever part of them is in view. */
  takeSnapshot(): string {
    const picture = this.content.clone();
    const { x, y, width, height } = picture.getClientRect();
    const margin = Math.max(width, height) * SNAPSHOT_MARGIN_RATIO;
    const area = {
      x: x - margin,
      y: y - margin,
      width: width + 2 * margin,
      height: height + 2 * margin,
    };
    const background = new Konva.Rect({ ...area, fill: darkColors.surface });
    picture.add(background);
    background.moveToBottom();
    const pixelRatio = SNAPSHOT_LONG_EDGE / Math.max(area.width, area.height);
    const dataUrl = picture.toDataURL({
      ...area,
      pixelRatio,
      mimeType: 'image/jpeg',
      quality: 0.9,
    });
    picture.destroy();
    return dataUrl.slice(dataUrl.indexOf(',') + 1);
  }

  private arrangeGroup(group: Konva.Group, elements: Element[]): void {
    elements.forEach((element, index) => {
      const node = this.entries.get(element.id)?.node ?? this.addNode(group, element);
      if (node.zIndex() !== index) node.zIndex(index);
    });
  }

  private addNode(group: Konva.Group, element: Element): Konva.Shape {
    const node = createNode(element.shape).id(element.id);
    this.entries.set(element.id, { element, node });
    group.add(node);
    if (element.shape.kind === 'image') {
      void this.loadImage(element.shape.assetId).then((image) => node.setAttr('image', image));
    }
    return node;
  }
}
