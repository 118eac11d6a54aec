import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { AI_DISCLAIMER } from '@shared/plans/disclaimer';

import { generateMealPlan } from '../server/services/mealPlans/generateMealPlan';
import { generateSplit } from '../server/services/splits/generateSplit';
import { t } from './lib/i18n';
import { saveProfile } from './store/profile';
import { press, renderApp, see, type } from './testing/renderApp';

// The phone presets have no network, so the server's own planners answer in its place.
async function http(method, url, { data } = {}) {
  if (url === '/ai/meal-plan') return generateMealPlan({ ...data, seed: 1 }).plan;
  if (url === '/ai/workout-split') return generateSplit({ ...data, seed: 1 }).split;
  if (url === '/auth/verify') return { token: 'token', userId: 'user' };
}

const open = () => renderApp((device) => device.run(saveProfile({})), { http });

it('prints a meal plan, shares it under a readable name and drops the printer’s copy', async () => {
  await open();
  const printed = new File(Paths.cache, 'printed.pdf');
  printed.write('%PDF');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  await press('Meals');
  await press('New meal plan');
  await type('Daily calories', '2000');
  await press('Generate');
  await press('Export PDF');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled(), { timeout: 20_000 });

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining(AI_DISCLAIMER),
    width: 595,
    height: 842,
    textZoom: 100,
  });
  const [uri, options] = shareAsync.mock.lastCall;
  expect([new File(uri).name, await new File(uri).text(), options.mimeType]).toEqual([
    'meal-plan.pdf',
    '%PDF',
    'application/pdf',
  ]);
  expect(printed.exists).toBe(false);
});

it('turns six answers into sheets, and starts one', async () => {
  const device = await open();
  await press('Workouts');
  await press('Personalised plan');
  for (let step = 0; step < 5; step++) await press('Next');
  await press('Generate');
  await see('Weekly sets by muscle');
  await press('Save');
  await see('3 sheets saved');
  expect(device.rows('sheet')).toHaveLength(3);

  await press(/Monday · AI plan/);
  await press('Start');
  fireEvent.press(await screen.findByLabelText('Set 1 done', {}, { timeout: 20_000 }));
  await see('+15 s');
  expect(device.alertAt).toBeGreaterThan(device.now);
  fireEvent.press(screen.getByLabelText('Skip rest'));
  await waitFor(() => expect(device.alertAt).toBeNull());
});

if (Platform.OS === 'android') {
  const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

  it('goes back one question at a time, and closes the form only from the first', async () => {
    await open();
    await press('Workouts');
    await press('Personalised plan');
    await press('Next');
    await see(t('question.location.title'));
    pressBack();
    await see(t('question.goal.title'));
    pressBack();
    await waitFor(() => expect(screen.queryByText(t('question.goal.title'))).toBeNull());
  });

  it('goes back from the code to the address', async () => {
    await open();
    await press('Settings');
    await press('Create account');
    await type('Email', 'sam@example.com');
    await press('Send code');
    await type('Code', '1');
    pressBack();
    expect(await screen.findByDisplayValue('sam@example.com')).toBeTruthy();
  });

  it('points to the permission for exact alarms from Android 14', async () => {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await open();
    await press('Settings');
    await press('Rest alerts on time');
    expect(openSettings).toHaveBeenCalledTimes(1);
    version.mockRestore();
  });
}

it('creates an account and deletes it, back to onboarding', async () => {
  const device = await open();
  await press('Settings');
  await press('Create account');
  await type('Email', 'sam@example.com');
  await press('Send code');
  await type('Code', '123456');
  await press('Create account');
  await press('Delete account');
  await type('Type DELETE to confirm', 'DELETE');
  expect(device.keychain.size).toBe(1);
  await press('Delete account');
  await see('Before you start');
  expect([device.keychain.size, device.rows('profile'), screen.queryByText('Settings')]).toEqual([
    0,
    [],
    null,
  ]);
});
