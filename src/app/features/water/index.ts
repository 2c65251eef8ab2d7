export { WaterCard } from './WaterCard.tsx';
