import {ExerciseLibraryScreen} from '../../screens/ExerciseLibrary/ExerciseLibraryScreen';
import {GuidedWorkoutScreen} from '../../screens/GuidedWorkout/GuidedWorkoutScreen';
import {TrainingHistoryScreen} from '../../screens/TrainingHistory/TrainingHistoryScreen';
import {WorkoutScreen} from '../../screens/Workout/WorkoutScreen';

export const TRAINING_ROUTES = [
  {name: 'Workout', component: WorkoutScreen},
  {name: 'GuidedWorkout', component: GuidedWorkoutScreen, isForm: true, isPaid: true},
  {name: 'ExerciseLibrary', component: ExerciseLibraryScreen},
  {name: 'TrainingHistory', component: TrainingHistoryScreen},
];
