// Hermes and V8 print a frame as `    at functionName (location)`.
const STACK_FRAME_PATTERN = /^ {4}at .*(:\d+:\d+|native)\)?$/;

/**
 * Returns a copy of `thrown` with only its class name and stack frames. A message can quote anything, such as the
 * row of a failed query or a rejected value, so no part of it is kept.
 */
export function redactError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown value of type ${typeof thrown}`);
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redacted = new Error(thrown.name);
  redacted.stack = [thrown.name, ...frames].join('\n');
  return redacted;
}
