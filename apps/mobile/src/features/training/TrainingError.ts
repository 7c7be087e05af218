export type TrainingErrorCode =
  | 'no_active_goal'
  | 'session_not_found'
  | 'session_started'
  | 'session_not_started'
  | 'session_unavailable'
  | 'date_unavailable'
  | 'exercise_unavailable'
  | 'invalid_input';

/** A refused command. Screens word it by `code`. */
export class TrainingError extends Error {
  override readonly name = 'TrainingError';

  constructor(
    readonly code: TrainingErrorCode,
    message: string,
  ) {
    super(message);
  }
}
