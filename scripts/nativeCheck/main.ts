// `npm run native:check`: checks the native projects without a platform SDK.

import { checkModuleSignatures } from './checkModuleSignatures';
import { checkPrivacy } from './checkPrivacy';
import { checkResources } from './checkResources';
import { checkXcodeProject } from './checkXcodeProject';

/** Each check returns one message for each problem that it finds. */
const CHECKS: Record<string, () => string[]> = {
  'Native modules match their specs': checkModuleSignatures,
  'XML files parse and Android references resolve': checkResources,
  'The Xcode project matches the files on disk': checkXcodeProject,
  'Manifests match the privacy statement': checkPrivacy,
};

function runCheck(check: () => string[]): string[] {
  try {
    return check();
  } catch (error) {
    return [(error as Error).message];
  }
}

for (const [description, check] of Object.entries(CHECKS)) {
  const problems = runCheck(check);
  console.log(`${problems.length === 0 ? 'pass' : 'FAIL'}  ${description}`);
  for (const problem of problems) {
    console.log(`      ${problem}`);
    process.exitCode = 1;
  }
}
