import {AddFoodScreen} from '../../screens/AddFood/AddFoodScreen';
import {WeightScreen} from '../../screens/Weight/WeightScreen';

export const FOOD_ROUTES = [
  {name: 'AddFood', component: AddFoodScreen, isForm: true, isPaid: true},
  {name: 'Weight', component: WeightScreen},
];
