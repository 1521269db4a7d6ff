import type { CanvasElementRead } from '@/lib/api';

import type { Change, Element } from './types';

type ElementMap = Map<string, CanvasElementRead>;

function mergeElement(elements: ElementMap, element: CanvasElementRead): void {
  if (element.revision > (elements.get(element.id)?.revision ?? 0)) {
    elements.set(element.id, element);
  }
}

/** The server's elements, overlaid with this participant's changes that it has not confirmed. */
export class CanvasDocument {
  isLoaded = false;
  readonly unsentChanges: Change[] = [];
  private confirmed: ElementMap = new Map();
  /** The result of the reload in progress, which also receives the events that arrive meanwhile. */
  private reloaded: ElementMap | null = null;
  private readonly undoStack: Change[] = [];

  constructor(private readonly onChange: () => void) {}

  get canUndo(): boolean {
    return this.undoStack.length > 0;
  }

  /** Returns the visible elements from bottom to top. */
  listElements(): Element[] {
    const stored = [...this.confirmed.values()].sort((a, b) => a.zIndex - b.zIndex);
    const elements = new Map<string, Element & { isErased: boolean }>(
      stored.map((element) => [element.id, element]),
    );
    for (const change of this.unsentChanges) {
      const isErased = change.type === 'setErased' && change.isErased;
      elements.set(change.element.id, { ...change.element, isErased });
    }
    return [...elements.values()].filter((element) => !element.isErased);
  }

  addElement(element: Element): void {
    this.undoStack.push({ type: 'setErased', element, isErased: true });
    this.queueChange({ type: 'add', element });
  }

  eraseElement(element: Element): void {
    this.undoStack.push({ type: 'setErased', element, isErased: false });
    this.queueChange({ type: 'setErased', element, isErased: true });
  }

  /** Reverts this participant's latest change, whatever others have drawn since. */
  undoChange(): void {
    const change = this.undoStack.pop();
    if (change) this.queueChange(change);
  }

  /** Removes the oldest unsent change. `result` is null when the server refused it. */
  settleChange(result: CanvasElementRead | null): void {
    this.unsentChanges.shift();
    if (result) this.receiveElement(result);
    else this.onChange();
  }

  receiveElement(element: CanvasElementRead): void {
    mergeElement(this.confirmed, element);
    if (this.reloaded) mergeElement(this.reloaded, element);
    this.onChange();
  }

  /** Replaces the server's elements. Of overlapping calls, only the latest takes effect. */
  async reloadElements(fetchElements: () => Promise<CanvasElementRead[]>): Promise<void> {
    const reloaded: ElementMap = new Map();
    this.reloaded = reloaded;
    for (const element of await fetchElements()) mergeElement(reloaded, element);
    if (this.reloaded !== reloaded) return;
    this.confirmed = reloaded;
    this.reloaded = null;
    this.isLoaded = true;
    this.onChange();
  }

  private queueChange(change: Change): void {
    this.unsentChanges.push(change);
    this.onChange();
  }
}
