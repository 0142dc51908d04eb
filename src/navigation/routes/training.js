import {ChooseExercisesScreen} from '../../screens/ExerciseLibrary/ChooseExercisesScreen';
import {ExerciseLibraryScreen} from '../../screens/ExerciseLibrary/ExerciseLibraryScreen';
import {GuidedWorkoutScreen} from '../../screens/GuidedWorkout/GuidedWorkoutScreen';
import {LogTrainingScreen} from '../../screens/LogTraining/LogTrainingScreen';
import {InjuriesScreen} from '../../screens/MyWeek/InjuriesScreen';
import {MyWeekScreen} from '../../screens/MyWeek/MyWeekScreen';
import {SeasonScreen} from '../../screens/Season/SeasonScreen';
import {LiftScreen} from '../../screens/Strength/LiftScreen';
import {StrengthScreen} from '../../screens/Strength/StrengthScreen';
import {TrainingHistoryScreen} from '../../screens/TrainingHistory/TrainingHistoryScreen';
import {WorkoutScreen} from '../../screens/Workout/WorkoutScreen';

export const TRAINING_ROUTES = [
  {name: 'Workout', component: WorkoutScreen},
  {name: 'GuidedWorkout', component: GuidedWorkoutScreen, isForm: true, isPaid: true},
  {name: 'ExerciseLibrary', component: ExerciseLibraryScreen},
  {name: 'TrainingHistory', component: TrainingHistoryScreen},
  {name: 'ChooseExercises', component: ChooseExercisesScreen, isPaid: true},
  {name: 'LogTraining', component: LogTrainingScreen, isForm: true, isPaid: true},
  {name: 'Strength', component: StrengthScreen},
  {name: 'Lift', component: LiftScreen},
  {name: 'Season', component: SeasonScreen},
  {name: 'MyWeek', component: MyWeekScreen, isForm: true, isPaid: true},
  {name: 'Injuries', component: InjuriesScreen},
];
