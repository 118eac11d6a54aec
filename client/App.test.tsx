import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import * as picker from 'expo-image-picker';
import { Platform } from 'react-native';

import { saveProfile } from './store/profile';
import { recordsChanged } from './store/recordsSlice';
import { press, renderApp, see, type } from './testing/renderApp';

const onboarded = (device) => device.run(saveProfile({ heightCm: 175 }));

async function pickDate(label, date) {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  fireEvent.press(screen.getByLabelText(label));
  if (Platform.OS === 'android') return act(() => open.mock.lastCall[0].onValueChange({}, date));
  fireEvent(screen.UNSAFE_getAllByProps({ display: 'spinner' })[0], 'valueChange', {}, date);
  await press('Done');
}

it('goes from onboarding through a goal to its celebration, and shows each tab', async () => {
  await renderApp();
  await press('I understand');
  await type('Height (cm)', '175');
  await press('Continue');
  await see('Log your first weight');

  await press('Set a goal');
  await type("Today's weight", '80');
  await type('Target weight', '78');
  const due = new Date();
  due.setDate(due.getDate() + 28);
  await pickDate('Target date', due);
  await press('Save');
  await see('Your goal');
  await see('28 days left');
  await press('2.0 kg to lose');
  await see('Milestones');
  fireEvent.press(screen.getByLabelText('Back'));

  await press('Log weight');
  await type('Weight', '77,9');
  await press('Save');
  await see('Goal achieved!');
  expect(notificationAsync).toHaveBeenCalledTimes(1);
  await press('Done');

  await press('Progress');
  await see('2 entries');
  await see('25.4');
  await press('Settings');
  await press('Disclaimer');
  await see('Not medical advice');
});

it('asks for the camera only on its tap, and offers the library when denied', async () => {
  await renderApp(onboarded);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  picker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  await press('Log weight');
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  await press('Camera');
  await press('Choose from library');
  await act(async () => {});
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledTimes(1);
});

it('lands on the recovery screen after a render error', async () => {
  const device = await renderApp(onboarded);
  await see('Log your first weight');
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = [{ id: 'broken', time: NaN, day: NaN, kg: 80 }];
  act(() => void device.run(recordsChanged({ ...device.state().records, history: broken })));
  expect(await see('Something went wrong')).toBeTruthy();
  logged.mockRestore();
});
