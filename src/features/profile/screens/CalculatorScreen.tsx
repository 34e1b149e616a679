import { Button, TextButton } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { EqualColumns } from '../../../components/EqualColumns';
import { TextField } from '../../../components/form/TextField';
import { useDiscardPrompt } from '../../../components/form/useDiscardPrompt';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { BackHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { showToast } from '../../../components/Toast';
import { DEFAULT_ALLOTMENTS } from '../../../domain/allotment';
import { formatWeightInput, parseWeightField, WEIGHT_UNITS } from '../../../domain/bodyWeight';
import type { ScreenProps } from '../../../navigation/routes';
import { calculatorSchema, getCalculatorValues } from '../calculatorForm';
import { ActivityOptions } from '../components/ActivityOptions';
import { AllotmentSummary } from '../components/AllotmentSummary';
import { useProfile, useUpdateProfileMutation } from '../profileApi';

const MODE_OPTIONS = [
  { value: 'calculated', label: 'Work it out' },
  { value: 'custom', label: 'Set my own' },
] as const;

const SEX_OPTIONS = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
] as const;

const HINTS = {
  calculated: `Enter your weight and body fat. Without body fat, the default is ${DEFAULT_ALLOTMENTS.female} for women and ${DEFAULT_ALLOTMENTS.male} for men.`,
  custom: 'That many blocks each of protein, carbs and fat.',
};

export function CalculatorScreen({ navigation }: ScreenProps<'Calculator'>) {
  const profile = useProfile();
  const [updateProfile] = useUpdateProfileMutation();
  const { control, values, errors, isDirty, setField, submitForm } = useSchemaForm({
    schema: calculatorSchema,
    defaultValues: getCalculatorValues(profile),
    async onSubmit(changes) {
      await updateProfile(changes).unwrap();
      allowLeaving();
      navigation.goBack();
      showToast(`Your allotment is ${changes.allotmentBlocks} blocks a day.`);
    },
  });
  const allowLeaving = useDiscardPrompt(isDirty);
  const otherUnitSystem = values.unitSystem === 'metric' ? 'imperial' : 'metric';

  /** Converts a valid weight, and leaves any other text as typed. */
  function switchWeightUnit() {
    const { weight, unitSystem, exactWeightKg } = values;
    const parsed = parseWeightField(weight, unitSystem, exactWeightKg);
    if ('value' in parsed) {
      setField('exactWeightKg', parsed.value);
      setField('weight', formatWeightInput(parsed.value, otherUnitSystem));
    }
    setField('unitSystem', otherUnitSystem);
  }

  const weightUnitButton = (
    <TextButton
      label={WEIGHT_UNITS[values.unitSystem]}
      icon="swap-horizontal"
      accessibilityLabel={`${WEIGHT_UNITS[values.unitSystem]}, switch to ${WEIGHT_UNITS[otherUnitSystem]}`}
      onPress={switchWeightUnit}
    />
  );

  return (
    <Screen>
      <BackHeader title="Block calculator">
        <IconButton
          icon="book-open-outline"
          label="Paleo and Zone basics"
          onPress={() => navigation.navigate('Basics')}
        />
      </BackHeader>
      <ScrollContent footer={<Button label="Apply" onPress={submitForm} />}>
        <AllotmentSummary
          changes={calculatorSchema.safeParse(values).data}
          hint={HINTS[values.mode]}
        />
        <SegmentedControl
          label="Method"
          options={MODE_OPTIONS}
          value={values.mode}
          onChange={(mode) => setField('mode', mode)}
        />
        {values.mode === 'custom' ? (
          <TextField
            control={control}
            name="customAllotment"
            label="Daily allotment"
            kind="decimal"
            placeholder="8 to 30"
            suffix="blocks"
          />
        ) : (
          <>
            <EqualColumns>
              <TextField
                control={control}
                name="weight"
                label="Weight"
                kind="decimal"
                suffix={weightUnitButton}
              />
              <TextField
                control={control}
                name="bodyFat"
                label="Body fat"
                kind="decimal"
                placeholder="Optional"
                suffix="%"
              />
            </EqualColumns>
            <Field label="Sex" error={errors.sex?.message}>
              <SegmentedControl
                label="Sex"
                options={SEX_OPTIONS}
                value={values.sex}
                onChange={(sex) => setField('sex', sex)}
              />
            </Field>
            <ActivityOptions
              activityFactor={values.activityFactor}
              onChange={(factor) => setField('activityFactor', factor)}
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
