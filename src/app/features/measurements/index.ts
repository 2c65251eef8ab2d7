export { AddMeasurementScreen } from './AddMeasurementScreen.tsx';
export { MeasurementsCard } from './MeasurementsCard.tsx';
export { MeasurementsScreen } from './MeasurementsScreen.tsx';
