export { toQueryContext, type CommandContext, type QueryContext } from './context';
export { openDatabase } from './openDatabase';
export type * from './types';
