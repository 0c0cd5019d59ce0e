import { Dimensions } from 'react-native';
import './node-globals';
import 'react-native/Libraries/Core/setUpXHR';
import type * as FakeModalModule from './fake-native/FakeModal';
import { abortAllRequests } from './fake-native/networking';
import { resetPhoneState } from './fake-native/phone-state';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.mock('react-native/Libraries/Modal/Modal', () => ({
  default: jest.requireActual<typeof FakeModalModule>('./fake-native/FakeModal').FakeModal,
}));

// react-native-modal still uses InteractionManager, whose deprecation warning has a long stack.
const printWarning = console.warn;
console.warn = (...args: unknown[]) => {
  if (!String(args[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...args);
  }
};

// React's development build reads the clock for each component and captures a stack for each
// element. The preset's clock is a mock function that records every call, and Jest keeps 100 frames.
performance.now = Date.now;
Error.stackTraceLimit = 12;

const PHONE_DIMENSIONS = { width: 390, height: 844, scale: 3, fontScale: 1 };

function resetPhone(): void {
  jest.clearAllMocks();
  resetPhoneState();
  Dimensions.set({ window: PHONE_DIMENSIONS, screen: PHONE_DIMENSIONS });
}

// A suite can launch the app in its own `beforeAll`.
beforeAll(resetPhone);
beforeEach(resetPhone);

afterEach(abortAllRequests);
afterAll(abortAllRequests);
