import { api, defineRead, defineWrite } from '../../store/api';
import * as mealRepository from './mealRepository';
import * as plannedFoodRepository from './plannedFoodRepository';

export const planApi = api.injectEndpoints({
  endpoints: (build) => ({
    listMeals: build.query(defineRead(mealRepository.listMeals, ['Plan', 'Foods'])),
    createMeal: build.mutation(defineWrite(mealRepository.createMeal, ['Plan'])),
    createDefaultPlan: build.mutation(defineWrite(mealRepository.createDefaultPlan, ['Plan'])),
    updateMeals: build.mutation(defineWrite(mealRepository.updateMeals, ['Plan'])),
    stepMealBlocks: build.mutation(defineWrite(mealRepository.stepMealBlocks, ['Plan'])),
    deleteMeal: build.mutation(defineWrite(mealRepository.deleteMeal, ['Plan'])),
    restoreMeal: build.mutation(defineWrite(mealRepository.insertMeal, ['Plan'])),
    rebalancePlan: build.mutation(defineWrite(mealRepository.rebalancePlan, ['Plan'])),
    shiftMealTimes: build.mutation(defineWrite(mealRepository.shiftMealTimes, ['Plan'])),
    addPlannedFood: build.mutation(defineWrite(plannedFoodRepository.addPlannedFood, ['Plan'])),
    updatePlannedFoods: build.mutation(
      defineWrite(plannedFoodRepository.updatePlannedFoods, ['Plan']),
    ),
    stepPlannedFood: build.mutation(defineWrite(plannedFoodRepository.stepPlannedFood, ['Plan'])),
    removePlannedFood: build.mutation(
      defineWrite(plannedFoodRepository.removePlannedFood, ['Plan']),
    ),
    scaleMealFoods: build.mutation(defineWrite(plannedFoodRepository.scaleMealFoods, ['Plan'])),
  }),
});

export const {
  useListMealsQuery,
  useCreateMealMutation,
  useCreateDefaultPlanMutation,
  useUpdateMealsMutation,
  useStepMealBlocksMutation,
  useDeleteMealMutation,
  useRestoreMealMutation,
  useRebalancePlanMutation,
  useShiftMealTimesMutation,
  useAddPlannedFoodMutation,
  useUpdatePlannedFoodsMutation,
  useStepPlannedFoodMutation,
  useRemovePlannedFoodMutation,
  useScaleMealFoodsMutation,
} = planApi;
