import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { useState } from 'react';
import { Linking } from 'react-native';
import { MoneyField } from '@/components/ui/NumberField';
import { useScanner } from '@/hooks/useScanner';
import { CameraStrip } from './CameraStrip';
import { ScanCatcher } from './ScanCatcher';

let mockInFront = true;
jest.mock('expo-router', () => ({ useIsFocused: () => mockInFront }));
jest.mock('expo-camera', () => {
  const { View } = jest.requireActual('react-native');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
    CameraView: (props) => <View testID="lens" {...props} />,
  };
});

const MILK = '8690000000012';
const heard = jest.fn();
const codesHeard = () => heard.mock.calls.map(([scan]) => scan.code);

function Listening({ children }) {
  useScanner(heard);
  return children;
}
const strip = () => (
  <Listening>
    <CameraStrip />
  </Listening>
);
const permit = (status) =>
  Camera.getCameraPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });

beforeEach(() => {
  mockInFront = true;
  heard.mockClear();
});

test('the strip counts a held UPC-A once in either length, and lights the torch', async () => {
  permit('granted');
  render(strip());
  const lens = await screen.findByTestId('lens', { includeHiddenElements: true });
  act(() => lens.props.onCameraReady());
  act(() => ['050000463916', '0050000463916', MILK].forEach((data) => lens.props.onBarcodeScanned({ data })));
  expect(codesHeard()).toEqual(['050000463916', MILK]);
  fireEvent.press(screen.getByLabelText('Turn the torch on'));
  expect(screen.getByTestId('lens').props.enableTorch).toBe(true);
});

test('a denied camera says so and opens the settings', async () => {
  permit('denied');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  render(strip());
  await screen.findByText('Camera access off');
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalled();
});

test('a screen that is not in front runs no camera', () => {
  mockInFront = false;
  render(strip());
  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('a hardware scanner is heard without the soft keyboard, once for CR+LF', () => {
  render(
    <Listening>
      <ScanCatcher />
    </Listening>,
  );
  const catcher = screen.getByTestId('scan-catcher', { includeHiddenElements: true });
  expect(catcher.props.showSoftInputOnFocus).toBe(false);
  for (const text of [MILK, MILK, `${MILK}Mını*12ç5`])
    act(() => catcher.props.onSubmitEditing({ nativeEvent: { text } }));
  expect(codesHeard()).toEqual([MILK, 'Mini-12.5']);
});

test('a scan into an amount leaves it and does not submit, while typing does', () => {
  const submitted = jest.fn();
  function Cash() {
    const [amount, setAmount] = useState(5000);
    return (
      <MoneyField
        label="Cash"
        value={amount}
        onChange={setAmount}
        onSubmitEditing={() => submitted(amount)}
      />
    );
  }
  render(
    <Listening>
      <Cash />
    </Listening>,
  );
  const cash = () => screen.getByLabelText('Cash');
  const enter = (keys) => {
    for (const key of keys) fireEvent.changeText(cash(), cash().props.value + key);
    fireEvent(cash(), 'submitEditing');
  };
  enter(MILK);
  expect(codesHeard()).toEqual([MILK]);
  expect(cash().props.value).toBe('50.00');
  expect(submitted).not.toHaveBeenCalled();

  fireEvent.changeText(cash(), '');
  enter('100');
  expect(submitted).toHaveBeenCalledWith(10_000);
});
