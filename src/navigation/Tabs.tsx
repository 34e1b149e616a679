import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { FoodsScreen } from '../features/foods/screens/FoodsScreen';
import { LogScreen } from '../features/log/screens/LogScreen';
import { ReminderEffects } from '../features/plan/reminders/ReminderEffects';
import { PlanScreen } from '../features/plan/screens/PlanScreen';
import { MoreScreen } from '../features/settings/screens/MoreScreen';
import { WorkoutsScreen } from '../features/workouts/screens/WorkoutsScreen';
import type { TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

export function Tabs() {
  return (
    <>
      {/* This route is the bottom of the stack, so it is mounted for the lifetime of the app. */}
      <ReminderEffects />
      <Tab.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tab.Screen name="Foods" component={FoodsScreen} />
        <Tab.Screen name="Plan" component={PlanScreen} />
        <Tab.Screen name="Log" component={LogScreen} />
        <Tab.Screen name="Workouts" component={WorkoutsScreen} />
        <Tab.Screen name="More" component={MoreScreen} />
      </Tab.Navigator>
    </>
  );
}
