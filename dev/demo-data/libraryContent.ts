import type { Visibility } from '@/lib/api/generated';
import type { Coordinates } from '@/lib/device/location';

import type { MediaFile } from '../libraryApi';
import { generateNotes, generatePanningVideo, generateReport, readIllustration } from './media';
import type { Team } from './team';

export interface DemoAsset {
  title: string;
  hoursAgo: number;
  createFile(): Promise<MediaFile>;
}

export interface DemoFolder {
  name: string;
  owner: keyof Team;
  visibility?: Visibility;
  /** The folder's assets are scattered around this point. */
  site?: Coordinates;
  assets?: DemoAsset[];
  children?: DemoFolder[];
}

export const SITES = {
  ridge: { lat: 55.6821, lng: -4.2793 },
  river: { lat: 55.7164, lng: -4.2311 },
  line: { lat: 55.6612, lng: -4.2186 },
  forest: { lat: 55.7032, lng: -4.3018 },
  harbour: { lat: 55.9486, lng: -4.7561 },
};

function describePhoto(title: string, illustration: string, hoursAgo: number): DemoAsset {
  return { title, hoursAgo, createFile: () => readIllustration(illustration) };
}

function describeVideo(
  title: string,
  illustration: string,
  hoursAgo: number,
  seconds: number,
): DemoAsset {
  return { title, hoursAgo, createFile: () => generatePanningVideo(illustration, seconds) };
}

const REPORT_TEXT =
  'Turbine 4 was inspected from the ground and by rope access. Erosion along the blade tip was ' +
  'measured at 40 cm. The lightning receptor is intact. Repair is recommended before March.';
const HANDOVER_TEXT =
  'Shift handover\n\nGate code changes on Monday.\nThe haul road is soft past the second culvert.\nCrane is booked for the blade repair.';

export const DEMO_BINS: DemoFolder[] = [
  {
    name: 'Ridge wind farm',
    owner: 'field',
    site: SITES.ridge,
    assets: [
      describePhoto('Ridge at dawn', 'turbines-3', 30),
      describePhoto('West string', 'turbines-5', 31),
      describePhoto('Access track', 'forest-2', 32),
    ],
    children: [
      {
        name: 'Turbine 4',
        owner: 'field',
        site: SITES.ridge,
        assets: [
          describePhoto('Turbine 4 blade', 'turbines-1', 0.2),
          describeVideo('Walk-round', 'turbines-1', 1.1, 10),
          describePhoto('Leading edge', 'turbines-2', 1.3),
          describePhoto('Tower base', 'turbines-4', 1.5),
          describePhoto('Track washout', 'forest-6', 1.7),
        ],
        children: [
          {
            name: 'Blades',
            owner: 'field',
            site: SITES.ridge,
            assets: [describePhoto('Iced blades at dusk', 'turbines-6', 120)],
          },
          { name: 'Nacelle', owner: 'field' },
        ],
      },
      {
        name: 'Reports',
        owner: 'analyst',
        assets: [
          {
            title: 'Inspection report',
            hoursAgo: 26,
            createFile: () => generateReport('Inspection report', 'turbines-2', REPORT_TEXT),
          },
          {
            title: 'Shift handover',
            hoursAgo: 50,
            createFile: () => generateNotes('Shift handover', HANDOVER_TEXT),
          },
        ],
      },
    ],
  },
  {
    name: 'River crossing',
    owner: 'field2',
    site: SITES.river,
    assets: [
      describePhoto('North pier', 'bridge-3', 0.6),
      describeVideo('Haul route', 'bridge-2', 0.9, 6),
      describePhoto('South bank', 'bridge-1', 27),
      describePhoto('Deck joints', 'bridge-4', 28),
      describePhoto('Stay cables', 'bridge-6', 75),
    ],
  },
  {
    name: 'Line 12',
    owner: 'field2',
    site: SITES.line,
    assets: [
      describePhoto('Line 12 span', 'power-line-2', 0.4),
      describePhoto('Grid tie', 'power-line-4', 2),
      describePhoto('Tower 31', 'power-line-1', 52),
      describePhoto('Insulator string', 'power-line-3', 53),
      describePhoto('Vegetation under span', 'power-line-5', 54),
      describePhoto('Tower 34 at dusk', 'power-line-6', 170),
    ],
  },
  {
    name: 'Scouting notes',
    owner: 'field',
    visibility: 'private',
    site: SITES.forest,
    assets: [
      describePhoto('Possible laydown area', 'forest-1', 98),
      describePhoto('Forest edge', 'forest-3', 99),
      describePhoto('Old quarry', 'forest-4', 100),
      describePhoto('Deer fence', 'forest-5', 101),
    ],
  },
  {
    name: 'Harbour approaches',
    owner: 'harbourAdmin',
    site: SITES.harbour,
    assets: [describePhoto('Estuary bridge', 'bridge-5', 5)],
  },
];
