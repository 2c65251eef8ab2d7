import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationOptions,
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { MeasurementKind } from '#core/records/kinds/measurement.ts';

export type TabRoutes = Record<'Today' | 'Coach' | 'Progress' | 'Settings', undefined>;

/** Parameters appear in links, so they never hold a health value. */
export type Routes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  StartWorkout: undefined;
  PlanReview: { planId: string };
  Player: { planId: string };
  Feedback: { planId: string };
  Moves: undefined;
  Move: { exerciseId: string };
  Workouts: undefined;
  ChairStand: undefined;

  Injections: undefined;
  InjectionSchedule: undefined;
  LogInjection: { id?: string } | undefined;
  Weights: undefined;
  AddWeight: { id?: string } | undefined;
  Measurements: undefined;
  AddMeasurement: { id?: string; kind?: MeasurementKind } | undefined;
  Steps: undefined;
  AddSteps: { date?: string } | undefined;

  Paywall: undefined;
  CreateAccount: undefined;
  SignIn: undefined;
  DeleteData: undefined;

  EditGoals: undefined;
  EditWorkouts: undefined;
  EditLimits: undefined;
  HiddenMoves: undefined;
  Disclaimer: undefined;
  Import: undefined;
  Export: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export type Screens = {
  [Name in keyof Routes]?: {
    component: ComponentType<ScreenProps<Name>>;
    path: string;
    options?: NativeStackNavigationOptions;
    /** Reachable before onboarding too. */
    isPublic?: boolean;
  };
};

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
