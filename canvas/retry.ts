import { RefusalError } from './CanvasApi';

export const RETRY_DELAY_MS = 2000;

/** Repeats `send` until the server either accepts or refuses it. */
export async function sendUntilAnswered<Result>(
  send: () => Promise<Result>,
): Promise<Result | RefusalError> {
  while (true) {
    try {
      return await send();
    } catch (error) {
      if (error instanceof RefusalError) return error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
