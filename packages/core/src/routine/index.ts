export * from './schema';
export * from './traits';
export { carries, CONFLICT_CLASSES, isExfoliant, isSunscreen, strongClasses } from './classes';
export {
  ALL_WEEKDAYS,
  coversDay,
  dailyFrom,
  describeWeekdays,
  onceOn,
  standingWeekdays,
  weeklyFrom,
} from './schedule';
export {
  forgetProduct,
  inOrderOfApplication,
  nextUse,
  productsOn,
  removeStep,
  repeatDays,
  routineProduct,
  setTick,
  withProduct,
  type Placement,
} from './calendar';
export {
  conflictKey,
  conflictsBetween,
  overrideBlock,
  routineFlags,
  withdrawOverride,
  type Block,
  type Clash,
  type Conflict,
  type Warning,
} from './conflicts';
export * from './entries';
export {
  addStep,
  canMoveToOtherSlot,
  checkStep,
  moveAside,
  moveToFreeSlot,
  postponeStep,
  setRepeatDays,
  type Added,
  type StepCheck,
} from './placing';
export * from './cycle';
export * from './check-ins';
export * from './purge';
export {
  FIRST_LEVEL,
  judgePeriod,
  LAST_LEVEL,
  MEAN_LIMITS,
  MIN_CHECK_INS,
  offersToStay,
  PERIOD_DAYS,
  suggestsPause,
  suggestsRestart,
  TITRATION_LEVELS,
  type TitrationLevel,
} from './titration-period';
export * from './titration-progress';
export * from './titration-words';
export { releaseNights, titrationObstacles, type Obstacle } from './titration-nights';
export {
  canTitrate,
  FOLLOW_PRESCRIBER,
  pauseTitration,
  resumeTitration,
  setTitrationCeiling,
  startTitration,
  stayAtLevel,
  stopTitration,
} from './titration';
export * from './settle';
export * from './use-by';
export * from './reminders';
export * from './protocols';
