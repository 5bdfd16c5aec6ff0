import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
  BottomSheetModal: require("./fake-bottom-sheet-modal").FakeBottomSheetModal,
}));
// Metro bundles the source. In the compiled copy, Babel cannot find the gesture's worklets.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
jest.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-GB", currencyCode: "GBP", regionCode: "GB" }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));

// Jest has no layout, so FlashList is told that it has room for about 25 rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 1500 });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
  };
});

// A phone has no Buffer, so @exodus/bytes decodes in JavaScript there. With Node's Buffer in view
// it would take Expo's UTF-8-only TextDecoder for a complete one.
jest.mock("@exodus/bytes/encoding.js", () => {
  const nodeBuffer = globalThis.Buffer;
  Reflect.deleteProperty(globalThis, "Buffer");
  const encoding = jest.requireActual("@exodus/bytes/encoding.js");
  globalThis.Buffer = nodeBuffer;
  return encoding;
});
