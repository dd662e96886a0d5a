// Third-party libraries that need a native view or module. None of the app's modules is mocked.

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's mock renders a sheet inside its screen. As in the library, a portal moves it out.
jest.mock('@gorhom/bottom-sheet', () => {
  const mock = require('@gorhom/bottom-sheet/mock');
  const { Portal, PortalProvider } = require('@gorhom/portal');
  const { createElement: createReactElement } = require('react');
  class BottomSheetModal extends mock.BottomSheetModal {
    render() {
      return createReactElement(Portal, null, super.render());
    }
  }
  return { __esModule: true, ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

// Lists are 400 by 2,000 points, and each item is 60 points tall.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureList = () => ({ x: 0, y: 0, width: 400, height: 2000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureList,
    measureFirstChildLayout: measureList,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});

jest.mock('expo-key-event/build/ExpoKeyEventModule', () => ({
  __esModule: true,
  default: require('./fakeKeyEventModule').fakeKeyEventModule,
}));

require('react-native-reanimated').setUpTests();
