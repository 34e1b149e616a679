import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayProvider } from '../components/overlay/OverlayProvider';
import { FoodDetailScreen } from '../features/foods/screens/FoodDetailScreen';
import { FoodPickerScreen } from '../features/foods/screens/FoodPickerScreen';
import { OnlineSearchScreen } from '../features/foods/screens/OnlineSearchScreen';
import { MealScreen } from '../features/meal/screens/MealScreen';
import { NotesExportScreen } from '../features/notes/screens/NotesExportScreen';
import { CalculatorScreen } from '../features/profile/screens/CalculatorScreen';
import { BasicsScreen } from '../features/settings/screens/BasicsScreen';
import { ShoppingScreen } from '../features/shopping/screens/ShoppingScreen';
import { GraphRotationProvider } from '../features/weight/GraphRotationProvider';
import { WeightScreen } from '../features/weight/screens/WeightScreen';
import { WorkoutScreen } from '../features/workouts/screens/WorkoutScreen';
import { useColors, useIsDark } from '../theme';
import type { RootParamList } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootParamList>();

export function RootNavigator() {
  const { background } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
      documentTitle={{ enabled: false }}
    >
      <OverlayProvider>
        <GraphRotationProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="FoodPicker" component={FoodPickerScreen} />
            <Stack.Screen name="FoodDetail" component={FoodDetailScreen} />
            <Stack.Screen name="OnlineSearch" component={OnlineSearchScreen} />
            <Stack.Screen name="Meal" component={MealScreen} />
            <Stack.Screen name="Calculator" component={CalculatorScreen} />
            <Stack.Screen name="Weight" component={WeightScreen} />
            <Stack.Screen name="Shopping" component={ShoppingScreen} />
            <Stack.Screen name="Workout" component={WorkoutScreen} />
            <Stack.Screen name="NotesExport" component={NotesExportScreen} />
            <Stack.Screen name="Basics" component={BasicsScreen} />
          </Stack.Navigator>
        </GraphRotationProvider>
      </OverlayProvider>
    </NavigationContainer>
  );
}
