import {chooseOption, fillField, pressButton} from './app';

export async function signInAsNewRider(page) {
  await pressButton(page, 'Continue with Apple');
  await pressButton(page, /^New rider/);
}

const STEP_ANSWERS = [
  page => chooseOption(page, /^Hard enduro/),
  page => chooseOption(page, /^Intermediate/),
  async page => {
    await fillField(page, 'Weight', '80');
    await fillField(page, 'Age', '30');
    await fillField(page, 'Height', '180');
    await chooseOption(page, 'Male');
  },
  page => chooseOption(page, /^Maintain/),
  page => chooseOption(page, 'Don’t know'),
];

/** Answers the five steps. `onStepAnswered(stepIndex)` runs before each Continue. */
export async function completeOnboarding(page, onStepAnswered) {
  for (const [stepIndex, answerStep] of STEP_ANSWERS.entries()) {
    await answerStep(page);
    await onStepAnswered?.(stepIndex);
    await pressButton(page, 'Continue');
  }
}
