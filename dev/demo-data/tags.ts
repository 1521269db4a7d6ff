import { randomUUID } from 'node:crypto';

import dayjs from 'dayjs';

import { type AttributeCreate, createAttribute, setTag } from '@/lib/api/generated';
import { toDayString } from '@/lib/format';

import type { LibraryIds } from './library';
import type { Team } from './team';

/** `values` maps an asset's title to its tag. */
const DEMO_ATTRIBUTES: (Omit<AttributeCreate, 'id'> & { values: Record<string, string> })[] = [
  {
    name: 'Priority',
    type: 'choice',
    choices: ['Low', 'Medium', 'High'],
    values: {
      'Turbine 4 blade': 'High',
      'Walk-round': 'High',
      'Leading edge': 'High',
      'Track washout': 'Medium',
      'Tower base': 'Low',
      'Line 12 span': 'Medium',
      'Grid tie': 'High',
      'North pier': 'Low',
      'Haul route': 'High',
      'Vegetation under span': 'Medium',
      'Iced blades at dusk': 'Medium',
    },
  },
  {
    name: 'Part',
    type: 'text',
    values: {
      'Turbine 4 blade': 'Blade',
      'Leading edge': 'Blade',
      'Walk-round': 'Blade',
      'North pier': 'Concrete',
      'Grid tie': 'Line',
      'Stay cables': 'Cable',
    },
  },
  {
    name: 'Damage (cm)',
    type: 'number',
    values: { 'Leading edge': '40', 'Deck joints': '2.5', 'Track washout': '120' },
  },
  {
    name: 'Repair by',
    type: 'date',
    values: { 'Leading edge': toDayString(dayjs().add(6, 'week')) },
  },
];

export async function loadTags({ admin, analyst }: Team, library: LibraryIds): Promise<void> {
  for (const { values, ...definition } of DEMO_ATTRIBUTES) {
    const id = randomUUID();
    await createAttribute({ client: admin.client, body: { id, ...definition } });
    for (const [title, value] of Object.entries(values)) {
      await setTag({
        client: analyst.client,
        path: { asset_id: library.get(title) ?? '', attribute_id: id },
        body: { value },
      });
    }
  }
}
