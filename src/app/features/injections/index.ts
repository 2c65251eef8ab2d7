export { isInjectionDayAtom } from './atoms.ts';
export { InjectionCard } from './InjectionCard.tsx';
export { InjectionScheduleScreen } from './InjectionScheduleScreen.tsx';
export { InjectionsScreen } from './InjectionsScreen.tsx';
export { LogInjectionScreen } from './LogInjectionScreen.tsx';
export { ReminderSettings } from './ReminderSettings.tsx';
