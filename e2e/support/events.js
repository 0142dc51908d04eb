import {chooseOption, openApp, openTab, pressButton} from './app';

/** Opens the event of the rider's next ride, with the options of openApp. */
export async function openEvent(page, options) {
  await openApp(page, options);
  await openTab(page, 'Ride');
  await pressButton(page, 'Open event');
}

export async function openRaceForm(page, formatName) {
  await pressButton(page, 'Add ride');
  await chooseOption(page, 'Race');
  await chooseOption(page, formatName);
}

export async function logPosition(page, buttonName, ordinal) {
  await pressButton(page, buttonName);
  await chooseOption(page, new RegExp(` ${ordinal}$`));
  await pressButton(page, 'Save result');
}

export async function chooseResultsFile(page, lines, encoding = 'utf8') {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a CSV file');
  const buffer = Buffer.from(lines.join('\r\n'), encoding);
  await (await chooserPromise).setFiles({name: 'My results.csv', mimeType: 'text/csv', buffer});
}
