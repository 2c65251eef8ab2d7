import type { Links } from '#app/ports/Links.ts';
import { appLink } from '#core/links.ts';
import type { Shortcut, Spec } from '../specs/NativeShortcuts.ts';

export const SHORTCUTS: Shortcut[] = [
  {
    link: appLink('logInjection'),
    title: 'Log injection',
    shortTitle: 'Injection',
    icon: 'shortcut_injection',
  },
  {
    link: appLink('startWorkout'),
    title: "Start today's workout",
    shortTitle: 'Workout',
    icon: 'shortcut_workout',
  },
  {
    link: appLink('addWeight'),
    title: 'Add weight',
    shortTitle: 'Weight',
    icon: 'shortcut_weight',
  },
];

/** Puts the shortcuts on the app's icon, and gives the link of each one that is chosen. */
export function shortcutLinks(module: Pick<Spec, 'setShortcuts' | 'takeLink' | 'onChosen'>): Links {
  module.setShortcuts(SHORTCUTS);

  return {
    initial: () => module.takeLink(),

    subscribe(onLink) {
      const subscription = module.onChosen(async () => {
        const link = await module.takeLink();
        if (link) onLink(link);
      });
      return () => subscription.remove();
    },
  };
}
