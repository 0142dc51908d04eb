import {readFileSync} from 'node:fs';
import {version} from '../app.json';

test.each([
  ['android/app/build.gradle', /(?<=versionName ")[^"]+/g],
  ['ios/Roost.xcodeproj/project.pbxproj', /(?<=MARKETING_VERSION = )[^;]+/g],
])('%s has the version that the app sends to the server', (path, pattern) => {
  const nativeVersions = readFileSync(`${__dirname}/../${path}`, 'utf8').match(pattern);

  expect([...new Set(nativeVersions)]).toEqual([version]);
});
