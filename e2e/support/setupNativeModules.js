// Replaces the native side of the interface libraries, which Jest cannot run.

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only the rows that fit, so it needs measurements.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 400, height: 3000 };
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    // With lower grid cells, a list would keep loading pages to fill the viewport.
    measureItemLayout: (_item, { width }) => ({
      x: 0,
      y: 0,
      width,
      height: width < viewport.width ? 300 : 100,
    }),
  };
});
