import { say } from '../kit/language.ts';
import type { ConsolePage } from '../kit/page.ts';
import { ReleaseImport } from './release-import.tsx';
import { ReleaseList } from './release-list.tsx';

export const releasesPages: ConsolePage[] = [
  { path: '/releases', title: say('발매', 'Releases'), roles: ['editor'], Component: ReleaseList },
  {
    path: '/release-import',
    title: say('발매 가져오기', 'Import releases'),
    roles: ['editor'],
    Component: ReleaseImport,
  },
];
