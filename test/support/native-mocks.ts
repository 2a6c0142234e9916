jest.mock("@/global.css", () => ({}));
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
// NativeWind's colour scheme needs the style sheet, which only Metro compiles.
jest.mock("nativewind", () => ({ colorScheme: { set: jest.fn() } }));
// expo-router's testing library installs Reanimated's own mock, which lacks this hook.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("expo-navigation-bar", () => ({ setStyle: jest.fn() }));
