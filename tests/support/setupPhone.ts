import "react-native-gesture-handler/jestSetup";

import { configure } from "@testing-library/react-native";
import { ScrollView } from "react-native";

// expo-router's testing library installs this mock, which react-native-sortables cannot use.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("expo-font", () => ({ ...jest.requireActual("expo-font"), isLoaded: () => true }));

// The test renderer has no layout engine, so FlashList is given fixed measurements.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

// The ScrollView mock has no native tag, which Reanimated's useScrollOffset requires.
ScrollView.prototype.getScrollableNode = () => 1;

// These tests use real timers and I/O, so an update can land as an act() scope closes, where no
// test can wrap it. Assertions on asynchronous state use findBy and waitFor.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes("not wrapped in act")) logError(message, ...details);
};

configure({ asyncUtilTimeout: 20_000 });

afterEach(() => Date.now.mockRestore?.());

// Loads every route here, so that a cold transform does not count against the first test's timeout.
const { routeContext } = require("./routeContext");
routeContext.keys().forEach(routeContext);
