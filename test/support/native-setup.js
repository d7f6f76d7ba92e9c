import { Modal, NativeModules, Platform, TextInput } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// FlashList's own jestSetup replaces the component with an export that version 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const listLayout = { x: 0, y: 0, width: 400, height: 900 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => listLayout,
    measureFirstChildLayout: () => listLayout,
    measureItemLayout: () => ({ ...listLayout, height: 100 }),
  };
});

// React captures a stack trace for every element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

require('react-native-reanimated').setUpTests();

// The time picker library resolves its Android modules on import.
Object.assign(NativeModules, {
  RNCTimePicker: { open: jest.fn() },
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

// React Native's TextInput mock omits this method.
TextInput.prototype.setSelection = jest.fn();

// React Native's Modal mock omits the event that iOS sends once the modal has gone.
Modal.prototype.componentDidUpdate = function (previousProps) {
  const hasClosed = previousProps.visible && !this.props.visible;
  if (hasClosed && Platform.OS === 'ios') this.props.onDismiss?.();
};
