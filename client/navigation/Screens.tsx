import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppSelector } from '@/hooks/useStore';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { DeleteDataScreen } from '@/screens/account/DeleteDataScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { ExerciseScreen } from '@/screens/exercises/ExerciseScreen';
import { LibraryScreen } from '@/screens/exercises/LibraryScreen';
import { CelebrationScreen } from '@/screens/goals/CelebrationScreen';
import { GoalDetailScreen } from '@/screens/goals/GoalDetailScreen';
import { GoalEditorScreen } from '@/screens/goals/GoalEditorScreen';
import { GoalsScreen } from '@/screens/goals/GoalsScreen';
import { MealPlanFormScreen } from '@/screens/meals/MealPlanFormScreen';
import { MealPlanScreen } from '@/screens/meals/MealPlanScreen';
import { ShoppingListScreen } from '@/screens/meals/ShoppingListScreen';
import { AboutYouScreen } from '@/screens/onboarding/AboutYouScreen';
import { AcceptDisclaimerScreen } from '@/screens/onboarding/AcceptDisclaimerScreen';
import { ReportPlanScreen } from '@/screens/plans/ReportPlanScreen';
import { DisclaimerTextScreen } from '@/screens/settings/DisclaimerTextScreen';
import { EditProfileScreen } from '@/screens/settings/EditProfileScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SplitPreviewScreen } from '@/screens/splits/SplitPreviewScreen';
import { SplitQuestionsScreen } from '@/screens/splits/SplitQuestionsScreen';
import { LogWeightScreen } from '@/screens/weight/LogWeightScreen';
import { LiveWorkoutScreen } from '@/screens/workouts/LiveWorkoutScreen';
import { PastWorkoutsScreen } from '@/screens/workouts/PastWorkoutsScreen';
import { SheetEditorScreen } from '@/screens/workouts/SheetEditorScreen';
import { SheetScreen } from '@/screens/workouts/SheetScreen';

import { CelebrationTrigger } from './CelebrationTrigger';
import { modalOptions, pageOptions, screenLayout } from './presentation';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

// Metro inlines imports, so `getComponent` loads a screen's code only when it is first opened.
export function Screens(): ReactElement {
  const onboarded = useAppSelector((state) => state.records.profile !== null);
  return (
    <Stack.Navigator
      screenOptions={pageOptions}
      screenLayout={screenLayout}
      layout={({ children, state }) => (
        <>
          {children}
          <CelebrationTrigger topRoute={state.routes.at(-1)?.name} />
        </>
      )}
    >
      {onboarded ? (
        <>
          <Stack.Screen name="Tabs" getComponent={() => Tabs} />
          <Stack.Screen name="Goals" getComponent={() => GoalsScreen} />
          <Stack.Screen name="GoalDetail" getComponent={() => GoalDetailScreen} />
          <Stack.Screen name="DisclaimerText" getComponent={() => DisclaimerTextScreen} />
          <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
          <Stack.Screen name="DeleteAccount" getComponent={() => DeleteAccountScreen} />
          <Stack.Screen name="DeleteData" getComponent={() => DeleteDataScreen} />
          <Stack.Screen name="MealPlan" getComponent={() => MealPlanScreen} />
          <Stack.Screen name="ShoppingList" getComponent={() => ShoppingListScreen} />
          <Stack.Screen name="Sheet" getComponent={() => SheetScreen} />
          <Stack.Screen name="LiveWorkout" getComponent={() => LiveWorkoutScreen} />
          <Stack.Screen name="PastWorkouts" getComponent={() => PastWorkoutsScreen} />
          <Stack.Group screenOptions={modalOptions}>
            <Stack.Screen name="LogWeight" getComponent={() => LogWeightScreen} />
            <Stack.Screen name="GoalEditor" getComponent={() => GoalEditorScreen} />
            <Stack.Screen name="Celebration" getComponent={() => CelebrationScreen} />
            <Stack.Screen name="EditProfile" getComponent={() => EditProfileScreen} />
            <Stack.Screen name="MealPlanForm" getComponent={() => MealPlanFormScreen} />
            <Stack.Screen name="ReportPlan" getComponent={() => ReportPlanScreen} />
            <Stack.Screen name="SheetEditor" getComponent={() => SheetEditorScreen} />
            <Stack.Screen name="Library" getComponent={() => LibraryScreen} />
            <Stack.Screen name="Exercise" getComponent={() => ExerciseScreen} />
            <Stack.Screen name="SplitQuestions" getComponent={() => SplitQuestionsScreen} />
            <Stack.Screen name="SplitPreview" getComponent={() => SplitPreviewScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="Disclaimer" getComponent={() => AcceptDisclaimerScreen} />
          <Stack.Screen name="AboutYou" getComponent={() => AboutYouScreen} />
        </>
      )}
      <Stack.Screen
        name="SignIn"
        navigationKey={String(onboarded)}
        options={modalOptions}
        getComponent={() => SignInScreen}
      />
    </Stack.Navigator>
  );
}
