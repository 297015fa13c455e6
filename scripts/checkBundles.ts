/** Fails when an exported phone bundle is over its size budget or holds development code. */
import { getBundleMegabytes, listBundledModules } from './bundle';

const BUDGET_MEGABYTES = 4.55;
const APP_MODULE = '/src/App.tsx';
const FORBIDDEN_MODULE =
  /^\/(dev|test|e2e|scripts)\/|\/(pinyin-pro|react-native-web|html2canvas)\//;

for (const platform of ['android', 'ios'] as const) {
  const megabytes = getBundleMegabytes(platform);
  const modulePaths = listBundledModules(platform);
  const forbiddenPaths = modulePaths.filter((modulePath) => FORBIDDEN_MODULE.test(modulePath));

  if (!modulePaths.includes(APP_MODULE)) {
    throw new Error(`The ${platform} source map lacks "${APP_MODULE}": its path format changed.`);
  }
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} bundle holds development code: ${forbiddenPaths.join(', ')}`);
  }
  if (megabytes > BUDGET_MEGABYTES) {
    throw new Error(
      `The ${platform} bundle is ${megabytes} MB; the budget is ${BUDGET_MEGABYTES} MB.`,
    );
  }
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of ${BUDGET_MEGABYTES} MB, no development code`,
  );
}
