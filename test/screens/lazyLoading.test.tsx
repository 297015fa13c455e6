import { readdirSync } from 'node:fs';

const evaluatedModules: string[] = [];

for (const directory of ['screens', 'content/zh', 'content/en']) {
  for (const fileName of readdirSync(`src/${directory}`)) {
    const modulePath = `@/${directory}/${fileName}`;
    jest.doMock(modulePath, () => {
      evaluatedModules.push(fileName);
      return jest.requireActual(modulePath);
    });
  }
}

const { launchApp } = require('../helpers/app');

it('evaluates no other screen and no content file to show Home', async () => {
  await launchApp();
  expect(evaluatedModules.sort()).toEqual(['ErrorScreen.tsx', 'HomeScreen.tsx']);
});
