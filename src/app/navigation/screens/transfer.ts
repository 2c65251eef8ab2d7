import { ExportScreen, ImportScreen } from '#app/features/transfer/index.ts';
import type { Screens } from '../routes.ts';

export const transferScreens: Screens = {
  Export: { component: ExportScreen, path: 'export' },
  Import: { component: ImportScreen, path: 'import' },
};
