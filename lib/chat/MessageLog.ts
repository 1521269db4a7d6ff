import type { MessageRead } from '@/lib/api';

/** Orders messages that arrive late, twice or out of order. Sequences have no holes. */
export class MessageLog {
  /** Where the loaded range begins; null until that is known. */
  firstSequence: number | null = null;
  private readonly messagesBySequence = new Map<number, MessageRead>();

  addMessages(messages: MessageRead[]): void {
    for (const message of messages) {
      // A response can be older than the event that deleted one of its messages.
      if (this.messagesBySequence.get(message.sequence)?.isDeleted) continue;
      this.messagesBySequence.set(message.sequence, message);
    }
  }

  /** Makes the loaded range begin with the oldest of `messages`, or at 1 if there are none. */
  startRange(messages: MessageRead[]): void {
    const sequences = messages.map(({ sequence }) => sequence);
    this.firstSequence = sequences.length > 0 ? Math.min(...sequences) : 1;
    this.addMessages(messages);
  }

  /** Returns the messages from `firstSequence` up to the first missing one. */
  listContiguousMessages(): MessageRead[] {
    const messages: MessageRead[] = [];
    let message = this.messagesBySequence.get(this.firstSequence ?? 0);
    while (message) {
      messages.push(message);
      message = this.messagesBySequence.get(message.sequence + 1);
    }
    return messages;
  }

  getLastContiguousSequence(): number {
    return this.listContiguousMessages().at(-1)?.sequence ?? 0;
  }
}
