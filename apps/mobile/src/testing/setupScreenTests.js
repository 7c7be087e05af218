jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en', measurementSystem: 'metric' }] }));
jest.mock('expo-video', () => ({ useVideoPlayer: () => ({ play() {}, pause() {} }), VideoView: 'VideoView' }));
jest.mock('expo-router', () => ({
  router: Object.fromEntries(
    ['back', 'canGoBack', 'dismissTo', 'navigate', 'push', 'replace', 'setParams'].map((name) => [name, jest.fn()]),
  ),
  Redirect: 'Redirect',
  useFocusEffect: (effect) => require('react').useEffect(effect, [effect]),
  useIsFocused: () => true,
  useLocalSearchParams: jest.fn(() => ({})),
  useNavigation: () => ({ dispatch: jest.fn() }),
}));
jest.mock('expo-router/react-navigation', () => ({
  NavigationContext: require('react').createContext(undefined),
  usePreventRemove: jest.fn(),
}));

require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
