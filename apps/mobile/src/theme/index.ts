export * from './tokens';
export { useIsNarrowScreen } from './useIsNarrowScreen';
export { createStyles, useTheme } from './useTheme';
