import { useIncomingLinks } from '#app/state/incomingLink.ts';
import { useTicking } from '#app/state/time.ts';
import { useAccountUpkeep } from './useAccountUpkeep.ts';
import { useCoachUpkeep } from './useCoachUpkeep.ts';
import { useSyncUpkeep } from './useSyncUpkeep.ts';
import { useTrackerUpkeep } from './useTrackerUpkeep.ts';

/** What runs for as long as the app does. It is a leaf, so its changes redraw no screen. */
export function BackgroundWork(): null {
  useTicking();
  useIncomingLinks();
  useSyncUpkeep();
  useAccountUpkeep();
  useCoachUpkeep();
  useTrackerUpkeep();
  return null;
}
