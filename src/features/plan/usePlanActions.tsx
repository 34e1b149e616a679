import { runAction, showUndoToast, useSubmit } from '../../components/actions';
import { useOpenOverlay } from '../../components/overlay/OverlayProvider';
import { useMenu, type MenuItem } from '../../components/overlay/useMenu';
import { DEFAULT_ALLOTMENTS, type Sex } from '../../domain/allotment';
import type { PlannedMeal } from '../../domain/meal';
import { useAppNavigation } from '../../navigation/routes';
import { useProfile, useUpdateProfileMutation } from '../profile/profileApi';
import { ShopForPlanSheet } from './components/ShopForPlanSheet';
import { ShiftTimesSheet } from './components/ShiftTimesSheet';
import {
  useCreateDefaultPlanMutation,
  useRebalancePlanMutation,
  useUpdateMealsMutation,
} from './planApi';

/** The actions on the plan as a whole. */
export function usePlanActions(meals: PlannedMeal[]) {
  const navigation = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const openMenu = useMenu();
  const { allotmentBlocks } = useProfile();
  const [updateProfile] = useUpdateProfileMutation();
  const [createStoredDefaultPlan] = useCreateDefaultPlanMutation();
  const [rebalanceStoredPlan] = useRebalancePlanMutation();
  const [updateMeals] = useUpdateMealsMutation();

  const calculatorItem: MenuItem = {
    label: 'Block calculator',
    description: 'From your weight, body fat and activity',
    icon: 'calculator-variant-outline',
    onPress: () => navigation.navigate('Calculator'),
  };

  function getDefaultAllotmentItem(sex: Sex): MenuItem {
    return {
      label: `${DEFAULT_ALLOTMENTS[sex]} blocks`,
      description: `The default for ${sex === 'female' ? 'women' : 'men'}`,
      icon: `gender-${sex}`,
      onPress: () =>
        runAction(async () => {
          await updateProfile({ sex, allotmentBlocks: DEFAULT_ALLOTMENTS[sex] }).unwrap();
          await createStoredDefaultPlan().unwrap();
        }),
    };
  }

  const createDefaultPlan = useSubmit(() =>
    allotmentBlocks === null
      ? openMenu({
          title: 'How many blocks a day?',
          message: 'Start with a default or work out your own. You can change it at any time.',
          items: [
            getDefaultAllotmentItem('female'),
            getDefaultAllotmentItem('male'),
            calculatorItem,
          ],
        })
      : createStoredDefaultPlan().unwrap(),
  );

  const rebalancePlan = useSubmit(async () => {
    const undoChanges = await rebalanceStoredPlan().unwrap();
    showUndoToast(`Meals rebalanced to ${allotmentBlocks} blocks`, () =>
      updateMeals(undoChanges).unwrap(),
    );
  });

  function openPlanMenu() {
    void openMenu({
      title: 'Your plan',
      items: [
        {
          label: 'Shift all times',
          description: 'Move the whole day earlier or later',
          icon: 'clock-edit-outline',
          onPress: () =>
            openOverlay((onClose) => <ShiftTimesSheet meals={meals} onClose={onClose} />),
        },
        {
          label: 'Shop for this plan',
          description: 'Add its foods to your shopping list',
          icon: 'cart-outline',
          onPress: () =>
            openOverlay((onClose) => <ShopForPlanSheet meals={meals} onClose={onClose} />),
        },
        { ...calculatorItem, description: 'Change your daily allotment' },
      ],
    });
  }

  return { createDefaultPlan, rebalancePlan, openPlanMenu };
}
