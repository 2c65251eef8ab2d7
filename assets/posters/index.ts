// Written by `npm run videos`. Do not edit.
import type { ImageSourcePropType } from 'react-native';
import bandCurl from './band-curl.jpg';
import chairSitToStand from './chair-sit-to-stand.jpg';
import gluteBridge from './glute-bridge.jpg';
import seatedArmSwing from './seated-arm-swing.jpg';
import seatedBreathing from './seated-breathing.jpg';
import seatedDumbbellShoulderPress from './seated-dumbbell-shoulder-press.jpg';
import seatedElbowRow from './seated-elbow-row.jpg';
import seatedHeelRaise from './seated-heel-raise.jpg';
import seatedKneeExtension from './seated-knee-extension.jpg';
import seatedMarch from './seated-march.jpg';
import seatedShoulderRoll from './seated-shoulder-roll.jpg';
import singleLegCalfRaise from './single-leg-calf-raise.jpg';
import standingHeelDig from './standing-heel-dig.jpg';
import standingMarch from './standing-march.jpg';
import wallPushUp from './wall-push-up.jpg';
import wallRow from './wall-row.jpg';

export const posters: Readonly<Record<string, ImageSourcePropType>> = {
  'band-curl': bandCurl,
  'chair-sit-to-stand': chairSitToStand,
  'glute-bridge': gluteBridge,
  'seated-arm-swing': seatedArmSwing,
  'seated-breathing': seatedBreathing,
  'seated-dumbbell-shoulder-press': seatedDumbbellShoulderPress,
  'seated-elbow-row': seatedElbowRow,
  'seated-heel-raise': seatedHeelRaise,
  'seated-knee-extension': seatedKneeExtension,
  'seated-march': seatedMarch,
  'seated-shoulder-roll': seatedShoulderRoll,
  'single-leg-calf-raise': singleLegCalfRaise,
  'standing-heel-dig': standingHeelDig,
  'standing-march': standingMarch,
  'wall-push-up': wallPushUp,
  'wall-row': wallRow,
};
