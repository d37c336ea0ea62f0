import { Camera } from 'expo-camera';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import { createAndroidHardwareControls } from './androidHardwareControls';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setHidden: jest.fn() } }));
jest.mock('expo-status-bar', () => ({ StatusBar: { setHidden: jest.fn() } }));

const getPermission = Camera.getCameraPermissionsAsync as jest.Mock;
const requestPermission = Camera.requestCameraPermissionsAsync as jest.Mock;

afterEach(() => jest.clearAllMocks());

test('a held camera permission is not requested again', async () => {
  getPermission.mockResolvedValue({ granted: true });
  expect(await createAndroidHardwareControls().requestCameraPermission()).toBe('granted');
  expect(requestPermission).not.toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the response %j is %s', async (response, expectedPermission) => {
  getPermission.mockResolvedValue({ granted: false });
  requestPermission.mockResolvedValue(response);
  expect(await createAndroidHardwareControls().requestCameraPermission()).toBe(expectedPermission);
});

test.each([true, false])('setSystemBarsHidden(%s) reaches both bars', (isHidden) => {
  createAndroidHardwareControls().setSystemBarsHidden(isHidden);
  expect(StatusBar.setHidden).toHaveBeenCalledWith(isHidden);
  expect(NavigationBar.setHidden).toHaveBeenCalledWith(isHidden);
});
