import {chooseOption, pressButton} from './app';

export function getScoreRing(page) {
  return page.getByRole('button', {name: /^Performance Score/});
}

/** Four taps. With the suggested 7.5 hours and no other input, the score is 88. */
export async function completeUsualCheckIn(page) {
  await pressButton(page, 'Check in');
  await chooseOption(page, /^Sleep quality 4/);
  await chooseOption(page, /^Soreness 2/);
  await pressButton(page, 'Get my score');
}
