import { formatWeightInput, parseWeightField, type UnitSystem } from '../../domain/bodyWeight';
import {
  createFormSchema,
  parseNoteField,
  parseNumberField,
  parseOptionalNumberField,
  parsePastDateField,
  type ReadField,
} from '../../domain/fieldSchemas';
import { LOAD_RULES, SCORE_RULES, type Score, type WorkoutResult } from '../../domain/score';

export interface ResultValues {
  minutes: string;
  seconds: string;
  rounds: string;
  reps: string;
  load: string;
  date: string;
  notes: string;
}

interface ResultContext {
  scoreKind: Score['type'];
  /** Null for a new result. */
  result: WorkoutResult | null;
  unitSystem: UnitSystem;
  today: string;
}

function getScoreValues(score: Score, unitSystem: UnitSystem): Partial<ResultValues> {
  switch (score.type) {
    case 'time':
      return {
        minutes: String(Math.floor(score.totalSeconds / 60)),
        seconds: String(score.totalSeconds % 60).padStart(2, '0'),
      };
    case 'rounds':
      return { rounds: String(score.roundCount), reps: String(score.repCount) };
    case 'reps':
      return { reps: String(score.repCount) };
    case 'load':
      return { load: formatWeightInput(score.loadKg, unitSystem) };
  }
}

export function getResultValues({ result, unitSystem, today }: ResultContext): ResultValues {
  const blankValues = {
    minutes: '',
    seconds: '',
    rounds: '',
    reps: '',
    load: '',
    date: today,
    notes: '',
  };
  if (!result) return blankValues;
  return {
    ...blankValues,
    ...getScoreValues(result.score, unitSystem),
    date: result.date,
    notes: result.notes,
  };
}

/** Also accepts "12:34" or "1:02:03" in the minutes field, as pasted from a timer. */
function readTotalSeconds(values: ResultValues, readField: ReadField<ResultValues>): number {
  const [, hours = 0, minutes, seconds] =
    /^\s*(?:(\d):)?(\d+):(\d\d)\s*$/.exec(values.minutes) ?? [];
  const isPasted = seconds !== undefined && values.seconds.trim() === '';
  const minutesText = isPasted ? String(Number(hours) * 60 + Number(minutes)) : values.minutes;
  const secondsText = isPasted ? seconds : values.seconds;
  return (
    readField('minutes', parseOptionalNumberField(minutesText, SCORE_RULES.minutes, 0)) * 60 +
    readField('seconds', parseOptionalNumberField(secondsText, SCORE_RULES.seconds, 0))
  );
}

function readScore(
  values: ResultValues,
  readField: ReadField<ResultValues>,
  context: ResultContext,
): Score {
  switch (context.scoreKind) {
    case 'time': {
      const totalSeconds = readTotalSeconds(values, readField);
      if (totalSeconds === 0)
        readField('minutes', { message: 'Enter a time between 0:01 and 599:59.' });
      return { type: 'time', totalSeconds };
    }
    case 'rounds': {
      const roundCount = readField(
        'rounds',
        parseOptionalNumberField(values.rounds, SCORE_RULES.rounds, 0),
      );
      const repCount = readField(
        'reps',
        parseOptionalNumberField(values.reps, SCORE_RULES.extraReps, 0),
      );
      if (roundCount === 0 && repCount === 0)
        readField('rounds', { message: 'Enter 1 to 999 rounds or reps.' });
      return { type: 'rounds', roundCount, repCount };
    }
    case 'reps':
      return {
        type: 'reps',
        repCount: readField('reps', parseNumberField(values.reps, SCORE_RULES.reps)),
      };
    case 'load': {
      const stored = context.result?.score;
      const exactKg = stored?.type === 'load' ? stored.loadKg : null;
      const load = parseWeightField(values.load, context.unitSystem, exactKg, LOAD_RULES);
      return { type: 'load', loadKg: readField('load', load) };
    }
  }
}

export function createResultSchema(context: ResultContext) {
  return createFormSchema<ResultValues, Pick<WorkoutResult, 'score' | 'date' | 'notes'>>(
    (values, readField) => ({
      score: readScore(values, readField, context),
      date: readField('date', parsePastDateField(values.date, context.today)),
      notes: readField('notes', parseNoteField(values.notes)),
    }),
  );
}
