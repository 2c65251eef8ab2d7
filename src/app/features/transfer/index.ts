export { ExportScreen } from './ExportScreen.tsx';
export { ImportScreen } from './ImportScreen.tsx';
