import type { IconName } from '../../components/Icon';
import type { ScoreType, WorkoutGroup } from '../../domain/workout';

export const SCORE_TYPE_BADGES: Record<ScoreType, { label: string; icon: IconName }> = {
  time: { label: 'For time', icon: 'timer-outline' },
  amrap: { label: 'AMRAP', icon: 'sync' },
  rounds: { label: 'Rounds', icon: 'repeat' },
  reps: { label: 'Reps', icon: 'tally-mark-5' },
  load: { label: 'Load', icon: 'weight-lifter' },
};

export const GROUP_LABELS: Record<WorkoutGroup, string> = {
  girls: 'The Girls',
  heroes: 'Heroes',
  classics: 'Classics',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  hard: 'Hard',
};
