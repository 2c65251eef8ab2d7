// Written by `npm run videos`. Do not edit.
import type { ImageSourcePropType } from 'react-native';
import allFoursCatCow from './all-fours-cat-cow.jpg';
import allFoursLegReach from './all-fours-leg-reach.jpg';
import assistedSitToStand from './assisted-sit-to-stand.jpg';
import backTapAndReach from './back-tap-and-reach.jpg';
import bandBentOverRow from './band-bent-over-row.jpg';
import bandCurl from './band-curl.jpg';
import bandDeadlift from './band-deadlift.jpg';
import bandOverheadPress from './band-overhead-press.jpg';
import bandSideStep from './band-side-step.jpg';
import bandSquat from './band-squat.jpg';
import birdDog from './bird-dog.jpg';
import bodyweightSquat from './bodyweight-squat.jpg';
import chairPlank from './chair-plank.jpg';
import chairPushUp from './chair-push-up.jpg';
import chairSitToStand from './chair-sit-to-stand.jpg';
import clamshell from './clamshell.jpg';
import clockTap from './clock-tap.jpg';
import deadBug from './dead-bug.jpg';
import dumbbellBentOverRow from './dumbbell-bent-over-row.jpg';
import dumbbellBridge from './dumbbell-bridge.jpg';
import dumbbellCalfRaise from './dumbbell-calf-raise.jpg';
import dumbbellCurlAndPress from './dumbbell-curl-and-press.jpg';
import dumbbellDeadlift from './dumbbell-deadlift.jpg';
import dumbbellFloorPress from './dumbbell-floor-press.jpg';
import dumbbellFrontSquat from './dumbbell-front-squat.jpg';
import dumbbellPullover from './dumbbell-pullover.jpg';
import dumbbellReverseLunge from './dumbbell-reverse-lunge.jpg';
import dumbbellSitToStand from './dumbbell-sit-to-stand.jpg';
import forearmPlank from './forearm-plank.jpg';
import fullPushUp from './full-push-up.jpg';
import gluteBridge from './glute-bridge.jpg';
import gobletSquat from './goblet-squat.jpg';
import heelToToeStand from './heel-to-toe-stand.jpg';
import hingedReverseFly from './hinged-reverse-fly.jpg';
import jumpingJack from './jumping-jack.jpg';
import kickstandDeadlift from './kickstand-deadlift.jpg';
import kneeDrive from './knee-drive.jpg';
import kneePushUp from './knee-push-up.jpg';
import lyingHamstringStretch from './lying-hamstring-stretch.jpg';
import lyingHeelSlide from './lying-heel-slide.jpg';
import lyingKneeHug from './lying-knee-hug.jpg';
import lyingMarch from './lying-march.jpg';
import lyingOverheadReach from './lying-overhead-reach.jpg';
import narrowWallPushUp from './narrow-wall-push-up.jpg';
import oneLegStand from './one-leg-stand.jpg';
import proneWLift from './prone-w-lift.jpg';
import reverseLunge from './reverse-lunge.jpg';
import seatedArmOpener from './seated-arm-opener.jpg';
import seatedArmSwing from './seated-arm-swing.jpg';
import seatedBandChestPress from './seated-band-chest-press.jpg';
import seatedBandKneeOpener from './seated-band-knee-opener.jpg';
import seatedBandLegPress from './seated-band-leg-press.jpg';
import seatedBandPullApart from './seated-band-pull-apart.jpg';
import seatedBandRow from './seated-band-row.jpg';
import seatedBreathing from './seated-breathing.jpg';
import seatedCatCow from './seated-cat-cow.jpg';
import seatedChestStretch from './seated-chest-stretch.jpg';
import seatedCrossCrunch from './seated-cross-crunch.jpg';
import seatedDumbbellCurl from './seated-dumbbell-curl.jpg';
import seatedDumbbellReach from './seated-dumbbell-reach.jpg';
import seatedDumbbellRow from './seated-dumbbell-row.jpg';
import seatedDumbbellShoulderPress from './seated-dumbbell-shoulder-press.jpg';
import seatedDumbbellSideRaise from './seated-dumbbell-side-raise.jpg';
import seatedElbowRow from './seated-elbow-row.jpg';
import seatedForwardPress from './seated-forward-press.jpg';
import seatedHamstringStretch from './seated-hamstring-stretch.jpg';
import seatedHeelDrag from './seated-heel-drag.jpg';
import seatedHeelRaise from './seated-heel-raise.jpg';
import seatedHeelTap from './seated-heel-tap.jpg';
import seatedHipHinge from './seated-hip-hinge.jpg';
import seatedJack from './seated-jack.jpg';
import seatedKneeExtension from './seated-knee-extension.jpg';
import seatedLeanBack from './seated-lean-back.jpg';
import seatedMarch from './seated-march.jpg';
import seatedNeckTurn from './seated-neck-turn.jpg';
import seatedOppositeReach from './seated-opposite-reach.jpg';
import seatedPalmPress from './seated-palm-press.jpg';
import seatedPullDown from './seated-pull-down.jpg';
import seatedPunch from './seated-punch.jpg';
import seatedShoulderRoll from './seated-shoulder-roll.jpg';
import seatedSideBend from './seated-side-bend.jpg';
import seatedSideReach from './seated-side-reach.jpg';
import seatedStepOut from './seated-step-out.jpg';
import seatedTwist from './seated-twist.jpg';
import seatedUpperBackStretch from './seated-upper-back-stretch.jpg';
import sidePlank from './side-plank.jpg';
import sideStepTouch from './side-step-touch.jpg';
import singleLegBridge from './single-leg-bridge.jpg';
import singleLegCalfRaise from './single-leg-calf-raise.jpg';
import standingArmCircle from './standing-arm-circle.jpg';
import standingArmSweep from './standing-arm-sweep.jpg';
import standingCrossCrunch from './standing-cross-crunch.jpg';
import standingElbowRow from './standing-elbow-row.jpg';
import standingHamstringCurl from './standing-hamstring-curl.jpg';
import standingHeelDig from './standing-heel-dig.jpg';
import standingHipCircle from './standing-hip-circle.jpg';
import standingHipHinge from './standing-hip-hinge.jpg';
import standingHipStretch from './standing-hip-stretch.jpg';
import standingLegKickback from './standing-leg-kickback.jpg';
import standingMarch from './standing-march.jpg';
import standingPunch from './standing-punch.jpg';
import standingSideLegLift from './standing-side-leg-lift.jpg';
import standingSideStretch from './standing-side-stretch.jpg';
import stepJack from './step-jack.jpg';
import suitcaseHold from './suitcase-hold.jpg';
import suitcaseMarch from './suitcase-march.jpg';
import sumoSquat from './sumo-squat.jpg';
import supportedCalfRaise from './supported-calf-raise.jpg';
import supportedDumbbellRow from './supported-dumbbell-row.jpg';
import supportedMiniSquat from './supported-mini-squat.jpg';
import supportedOneLegStand from './supported-one-leg-stand.jpg';
import supportedSingleLegHinge from './supported-single-leg-hinge.jpg';
import supportedSplitSquat from './supported-split-squat.jpg';
import supportedStepBack from './supported-step-back.jpg';
import supportedWeightShift from './supported-weight-shift.jpg';
import swayAndSwing from './sway-and-swing.jpg';
import wallCalfStretch from './wall-calf-stretch.jpg';
import wallPlank from './wall-plank.jpg';
import wallPushUp from './wall-push-up.jpg';
import wallRow from './wall-row.jpg';
import wallSit from './wall-sit.jpg';

export const posters: Readonly<Record<string, ImageSourcePropType>> = {
  'all-fours-cat-cow': allFoursCatCow,
  'all-fours-leg-reach': allFoursLegReach,
  'assisted-sit-to-stand': assistedSitToStand,
  'back-tap-and-reach': backTapAndReach,
  'band-bent-over-row': bandBentOverRow,
  'band-curl': bandCurl,
  'band-deadlift': bandDeadlift,
  'band-overhead-press': bandOverheadPress,
  'band-side-step': bandSideStep,
  'band-squat': bandSquat,
  'bird-dog': birdDog,
  'bodyweight-squat': bodyweightSquat,
  'chair-plank': chairPlank,
  'chair-push-up': chairPushUp,
  'chair-sit-to-stand': chairSitToStand,
  clamshell,
  'clock-tap': clockTap,
  'dead-bug': deadBug,
  'dumbbell-bent-over-row': dumbbellBentOverRow,
  'dumbbell-bridge': dumbbellBridge,
  'dumbbell-calf-raise': dumbbellCalfRaise,
  'dumbbell-curl-and-press': dumbbellCurlAndPress,
  'dumbbell-deadlift': dumbbellDeadlift,
  'dumbbell-floor-press': dumbbellFloorPress,
  'dumbbell-front-squat': dumbbellFrontSquat,
  'dumbbell-pullover': dumbbellPullover,
  'dumbbell-reverse-lunge': dumbbellReverseLunge,
  'dumbbell-sit-to-stand': dumbbellSitToStand,
  'forearm-plank': forearmPlank,
  'full-push-up': fullPushUp,
  'glute-bridge': gluteBridge,
  'goblet-squat': gobletSquat,
  'heel-to-toe-stand': heelToToeStand,
  'hinged-reverse-fly': hingedReverseFly,
  'jumping-jack': jumpingJack,
  'kickstand-deadlift': kickstandDeadlift,
  'knee-drive': kneeDrive,
  'knee-push-up': kneePushUp,
  'lying-hamstring-stretch': lyingHamstringStretch,
  'lying-heel-slide': lyingHeelSlide,
  'lying-knee-hug': lyingKneeHug,
  'lying-march': lyingMarch,
  'lying-overhead-reach': lyingOverheadReach,
  'narrow-wall-push-up': narrowWallPushUp,
  'one-leg-stand': oneLegStand,
  'prone-w-lift': proneWLift,
  'reverse-lunge': reverseLunge,
  'seated-arm-opener': seatedArmOpener,
  'seated-arm-swing': seatedArmSwing,
  'seated-band-chest-press': seatedBandChestPress,
  'seated-band-knee-opener': seatedBandKneeOpener,
  'seated-band-leg-press': seatedBandLegPress,
  'seated-band-pull-apart': seatedBandPullApart,
  'seated-band-row': seatedBandRow,
  'seated-breathing': seatedBreathing,
  'seated-cat-cow': seatedCatCow,
  'seated-chest-stretch': seatedChestStretch,
  'seated-cross-crunch': seatedCrossCrunch,
  'seated-dumbbell-curl': seatedDumbbellCurl,
  'seated-dumbbell-reach': seatedDumbbellReach,
  'seated-dumbbell-row': seatedDumbbellRow,
  'seated-dumbbell-shoulder-press': seatedDumbbellShoulderPress,
  'seated-dumbbell-side-raise': seatedDumbbellSideRaise,
  'seated-elbow-row': seatedElbowRow,
  'seated-forward-press': seatedForwardPress,
  'seated-hamstring-stretch': seatedHamstringStretch,
  'seated-heel-drag': seatedHeelDrag,
  'seated-heel-raise': seatedHeelRaise,
  'seated-heel-tap': seatedHeelTap,
  'seated-hip-hinge': seatedHipHinge,
  'seated-jack': seatedJack,
  'seated-knee-extension': seatedKneeExtension,
  'seated-lean-back': seatedLeanBack,
  'seated-march': seatedMarch,
  'seated-neck-turn': seatedNeckTurn,
  'seated-opposite-reach': seatedOppositeReach,
  'seated-palm-press': seatedPalmPress,
  'seated-pull-down': seatedPullDown,
  'seated-punch': seatedPunch,
  'seated-shoulder-roll': seatedShoulderRoll,
  'seated-side-bend': seatedSideBend,
  'seated-side-reach': seatedSideReach,
  'seated-step-out': seatedStepOut,
  'seated-twist': seatedTwist,
  'seated-upper-back-stretch': seatedUpperBackStretch,
  'side-plank': sidePlank,
  'side-step-touch': sideStepTouch,
  'single-leg-bridge': singleLegBridge,
  'single-leg-calf-raise': singleLegCalfRaise,
  'standing-arm-circle': standingArmCircle,
  'standing-arm-sweep': standingArmSweep,
  'standing-cross-crunch': standingCrossCrunch,
  'standing-elbow-row': standingElbowRow,
  'standing-hamstring-curl': standingHamstringCurl,
  'standing-heel-dig': standingHeelDig,
  'standing-hip-circle': standingHipCircle,
  'standing-hip-hinge': standingHipHinge,
  'standing-hip-stretch': standingHipStretch,
  'standing-leg-kickback': standingLegKickback,
  'standing-march': standingMarch,
  'standing-punch': standingPunch,
  'standing-side-leg-lift': standingSideLegLift,
  'standing-side-stretch': standingSideStretch,
  'step-jack': stepJack,
  'suitcase-hold': suitcaseHold,
  'suitcase-march': suitcaseMarch,
  'sumo-squat': sumoSquat,
  'supported-calf-raise': supportedCalfRaise,
  'supported-dumbbell-row': supportedDumbbellRow,
  'supported-mini-squat': supportedMiniSquat,
  'supported-one-leg-stand': supportedOneLegStand,
  'supported-single-leg-hinge': supportedSingleLegHinge,
  'supported-split-squat': supportedSplitSquat,
  'supported-step-back': supportedStepBack,
  'supported-weight-shift': supportedWeightShift,
  'sway-and-swing': swayAndSwing,
  'wall-calf-stretch': wallCalfStretch,
  'wall-plank': wallPlank,
  'wall-push-up': wallPushUp,
  'wall-row': wallRow,
  'wall-sit': wallSit,
};
