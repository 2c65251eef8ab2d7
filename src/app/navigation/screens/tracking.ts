import {
  InjectionScheduleScreen,
  InjectionsScreen,
  LogInjectionScreen,
} from '#app/features/injections/index.ts';
import { AddMeasurementScreen, MeasurementsScreen } from '#app/features/measurements/index.ts';
import { AddStepsScreen, StepsScreen } from '#app/features/steps/index.ts';
import { AddWeightScreen, WeightsScreen } from '#app/features/weight/index.ts';
import { LINK_PATHS } from '#core/links.ts';
import type { Screens } from '../routes.ts';

export const trackingScreens: Screens = {
  Injections: { component: InjectionsScreen, path: 'injections' },
  InjectionSchedule: { component: InjectionScheduleScreen, path: 'injection-schedule' },
  LogInjection: { component: LogInjectionScreen, path: LINK_PATHS.logInjection },
  Weights: { component: WeightsScreen, path: 'weights' },
  AddWeight: { component: AddWeightScreen, path: LINK_PATHS.addWeight },
  Measurements: { component: MeasurementsScreen, path: 'measurements' },
  AddMeasurement: { component: AddMeasurementScreen, path: 'add-measurement' },
  Steps: { component: StepsScreen, path: 'steps' },
  AddSteps: { component: AddStepsScreen, path: 'add-steps' },
};
