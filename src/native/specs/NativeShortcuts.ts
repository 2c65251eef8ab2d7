import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export type Shortcut = {
  link: string;
  title: string;
  /** For Android launchers that have no room for the title. */
  shortTitle: string;
  /** The name of an image set on iOS and of a drawable on Android. */
  icon: string;
};

export interface Spec extends TurboModule {
  setShortcuts(shortcuts: Shortcut[]): void;
  /** The link of the shortcut that was last chosen. It is given only once. */
  takeLink(): Promise<string | null>;
  /** A link is ready to be taken. Nothing is sent for the shortcut that started the app. */
  readonly onChosen: CodegenTypes.EventEmitter<void>;
}

export const NativeShortcuts = TurboModuleRegistry.getEnforcing<Spec>('CoachShortcuts');
