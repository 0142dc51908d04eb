import {AddFoodScreen} from '../../screens/AddFood/AddFoodScreen';
import {MyFoodsScreen} from '../../screens/MyFoods/MyFoodsScreen';
import {RecipeScreen} from '../../screens/Recipe/RecipeScreen';
import {WeightScreen} from '../../screens/Weight/WeightScreen';

export const FOOD_ROUTES = [
  {name: 'AddFood', component: AddFoodScreen, isForm: true, isPaid: true},
  {name: 'MyFoods', component: MyFoodsScreen},
  {name: 'Recipe', component: RecipeScreen, isForm: true, isPaid: true},
  {name: 'Weight', component: WeightScreen},
];
