import {
  ALLOTMENT_RULE,
  BODY_FAT_RULE,
  DEFAULT_ACTIVITY_FACTOR,
  suggestAllotment,
  type Profile,
  type Sex,
} from '../../domain/allotment';
import { formatWeightInput, parseWeightField, type UnitSystem } from '../../domain/bodyWeight';
import { createFormSchema, parseNumberField } from '../../domain/fieldSchemas';

export interface CalculatorValues {
  mode: 'calculated' | 'custom';
  customAllotment: string;
  sex: Sex | null;
  weight: string;
  /** The unrounded weight that `weight` was formatted from. */
  exactWeightKg: number | null;
  unitSystem: UnitSystem;
  bodyFat: string;
  activityFactor: number;
}

export function getCalculatorValues(profile: Profile): CalculatorValues {
  const { sex, weightKg, bodyFatPct, activityFactor, allotmentBlocks, unitSystem } = profile;
  const isCustom = allotmentBlocks !== null && allotmentBlocks !== suggestAllotment(profile);
  return {
    mode: isCustom ? 'custom' : 'calculated',
    customAllotment: String(allotmentBlocks ?? ''),
    sex,
    weight: weightKg === null ? '' : formatWeightInput(weightKg, unitSystem),
    exactWeightKg: weightKg,
    unitSystem,
    bodyFat: String(bodyFatPct ?? ''),
    activityFactor: activityFactor ?? DEFAULT_ACTIVITY_FACTOR,
  };
}

/** Body fat is optional, and weight is required only together with it. */
export const calculatorSchema = createFormSchema<CalculatorValues, Partial<Profile>>(
  (values, readField) => {
    if (values.mode === 'custom') {
      const result = parseNumberField(values.customAllotment, ALLOTMENT_RULE);
      return { allotmentBlocks: readField('customAllotment', result) };
    }

    const { sex, activityFactor, unitSystem } = values;
    const hasBodyFat = values.bodyFat.trim() !== '';
    const hasWeight = hasBodyFat || values.weight.trim() !== '';
    const weight = parseWeightField(values.weight, unitSystem, values.exactWeightKg);
    const bodyFat = parseNumberField(values.bodyFat, BODY_FAT_RULE);
    if (!hasBodyFat && sex === null) {
      readField('sex', { message: 'Choose one to use its default, or enter your body fat.' });
    }
    const bodyData = {
      sex,
      weightKg: hasWeight ? readField('weight', weight) : null,
      bodyFatPct: hasBodyFat ? readField('bodyFat', bodyFat) : null,
      activityFactor,
    };
    return { ...bodyData, unitSystem, allotmentBlocks: suggestAllotment(bodyData) };
  },
);
