import { createFakeNativeModule } from '../../../../test/createFakeNativeModule';
import { createAndroidScanner, createIosScanner, SCAN_DURATION_MS } from '../bluetoothScanners';

jest.useFakeTimers();

function setUpAndroid({ apiLevel = 34, grant = 'granted', status = {} } = {}) {
  let finishScan;
  const module = createFakeNativeModule({
    getBluetoothStatus: () => ({
      isSupported: true,
      isEnabled: true,
      isLocationEnabled: true,
      ...status,
    }),
    runBluetoothScan: () => new Promise((resolve) => (finishScan = resolve)),
    stopBluetoothScan: async () => finishScan(),
  });
  const requestPermissions = jest.fn(async (names) =>
    Object.fromEntries(names.map((name) => [name, grant])),
  );
  const scanner = createAndroidScanner(module, { apiLevel, requestPermissions });
  return { module, scanner, requestPermissions };
}

describe('Android', () => {
  test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('API %i requests %j when the scan starts', async (apiLevel, expected) => {
    const { scanner, requestPermissions } = setUpAndroid({ apiLevel, grant: 'denied' });
    expect(requestPermissions).not.toHaveBeenCalled();
    await scanner.scanBluetooth(jest.fn());
    expect(requestPermissions).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['permissionDenied', { grant: 'never_ask_again' }],
    ['bluetoothOff', { status: { isEnabled: false } }],
    ['locationOff', { apiLevel: 30, status: { isLocationEnabled: false } }],
    ['unsupported', { status: { isSupported: false } }],
  ])('reports %s', async (expected, options) => {
    expect(await setUpAndroid(options).scanner.scanBluetooth(jest.fn())).toBe(expected);
  });

  test('reports peripherals until the scan times out, without location on Android 12', async () => {
    const { module, scanner } = setUpAndroid({ status: { isLocationEnabled: false } });
    const onFound = jest.fn();
    const scan = scanner.scanBluetooth(onFound);
    await jest.advanceTimersByTimeAsync(0);
    module.emit('onMidiPeripheralFound', { address: 'AA', name: 'Pedal' });
    await jest.advanceTimersByTimeAsync(SCAN_DURATION_MS);
    module.emit('onMidiPeripheralFound', { address: 'BB', name: 'Late' });

    expect(await scan).toBe('finished');
    expect(onFound.mock.calls).toEqual([[{ address: 'AA', name: 'Pedal' }]]);
  });
});

describe('iOS', () => {
  test('does not present the picker after an earlier refusal', async () => {
    const module = { isBluetoothDenied: () => true, presentBluetoothPicker: jest.fn() };
    expect(await createIosScanner(module).scanBluetooth(jest.fn())).toBe('permissionDenied');
    expect(module.presentBluetoothPicker).not.toHaveBeenCalled();
  });

  test.each([
    [true, 'permissionDenied'],
    [false, 'finished'],
  ])('a prompt in the picker with refusal=%s gives %s', async (isRefused, expected) => {
    let isDenied = false;
    const module = {
      isBluetoothDenied: () => isDenied,
      presentBluetoothPicker: async () => void (isDenied = isRefused),
    };
    expect(await createIosScanner(module).scanBluetooth(jest.fn())).toBe(expected);
  });
});
