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

test('a Tab ends a code, whether it arrives as text or only moves the focus', () => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
  render(
    <Listening>
      <ScanCatcher />
    </Listening>,
  );
  const catcher = screen.getByTestId('scan-catcher', { includeHiddenElements: true });
  let text = '';
  const type = (keys) => act(() => catcher.props.onChangeText((text += keys)));
  const loseFocus = () => act(() => catcher.props.onEndEditing({ nativeEvent: { text } }));
  type(`${MILK}\tA-1\tB`);
  type('-2');
  loseFocus();
  // A stray key, and much later a tap on another field.
  type('x');
  clock.mockReturnValue(5000);
  loseFocus();
  type('C-3\t');
  clock.mockRestore();
  expect(codesHeard()).toEqual([MILK, 'A-1', 'B-2', 'C-3']);
});

test.each([
  ['Enter', (field) => fireEvent(field(), 'submitEditing')],
  ['CR+LF', (field) => [1, 2].forEach(() => fireEvent(field(), 'submitEditing'))],
  ['a typed Tab', (field) => fireEvent.changeText(field(), `${field().props.value}\t`)],
  ['a Tab that moves the focus', (field) => fireEvent(field(), 'endEditing')],
])('a scan ending in %s leaves an amount and does not submit, while typing does', (_, end) => {
  const clock = jest.spyOn(performance, 'now').mockReturnValue(0);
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
  const type = (keys) => [...keys].forEach((key) => fireEvent.changeText(cash(), cash().props.value + key));
  type(MILK);
  end(cash);
  expect(codesHeard()).toEqual([MILK]);
  expect(cash().props.value).toBe('50.00');
  expect(submitted).not.toHaveBeenCalled();

  fireEvent.changeText(cash(), '');
  type('100');
  fireEvent(cash(), 'submitEditing');
  clock.mockRestore();
  expect(submitted).toHaveBeenCalledWith(10_000);
});
