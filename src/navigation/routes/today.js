import {ScoreDetailScreen} from '../../screens/ScoreDetail/ScoreDetailScreen';

export const TODAY_ROUTES = [{name: 'ScoreDetail', component: ScoreDetailScreen}];
