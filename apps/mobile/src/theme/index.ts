export * from './tokens';
export { createStyles, useTheme } from './useTheme';
