import type { Backend } from '../backend/backend';
import { loadChat } from './chat';
import { loadEdits } from './edits';
import { loadLibrary } from './library';
import { loadPlan } from './plan';
import { loadSessions } from './sessions';
import { loadTags } from './tags';
import { loadTeam } from './team';

/** Fills a new backend through its command line and its public API. */
export async function loadDemoData(backend: Backend): Promise<void> {
  const team = await loadTeam(backend);
  const library = await loadLibrary(team);
  await loadTags(team, library);
  await loadEdits(team, library);
  await loadSessions(team, library);
  await loadChat(team, library);
  await loadPlan(team);
}
