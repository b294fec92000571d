import { configure } from '@testing-library/react-native';

// The router's test renderer uses fake timers, so this is simulated time.
configure({ asyncUtilTimeout: 10_000 });

// There is no layout engine under Jest: without sizes, FlashList would render no row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 56 }),
}));
