export { evaluatePlan } from '../evaluation';
export { deleteCheckIn, deletePainReport, reportPain, saveCheckIn } from './checkIn';
export { createGoal, editGoal, recordGoalResult } from './goal';
export { keepPlannedSession, startEmergencyRoutine } from './routine';
export { endPause, moveSession, pausePlan, restoreSession, skipSession } from './schedule';
export { discardSession, finishSession, startSession } from './session';
export { deleteSet, logSet } from './set';
export { swapExercise, undoSwap } from './swap';
