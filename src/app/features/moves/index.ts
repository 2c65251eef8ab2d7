export { MoveScreen } from './MoveScreen.tsx';
export { MovesScreen } from './MovesScreen.tsx';
