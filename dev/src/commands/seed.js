// npm run dev:seed: adds the demo company to the running dev server, or else to the development database.
import { getDevelopmentDatabaseUrl } from '@workmark/server/test/support/databases.js';
import { startMailbox } from '../mailbox/startMailbox.js';
import { chooseApiPort } from '../runner/addresses.js';
import { checkPrerequisites } from '../runner/checkPrerequisites.js';
import { loadEnvFile } from '../runner/loadEnvFile.js';
import { findRunningEnvironment } from '../runner/runningEnvironment.js';
import { startApi } from '../runner/startApi.js';
import { seedDemoCompany } from '../seed/seedDemoCompany.js';
import { TEST_LOGINS } from '../seed/testLogins.js';

async function seedThroughOwnServer() {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await checkPrerequisites({ databaseUrl });
  // The demo report prints the API's address, so this server takes the port that `npm run dev` will use.
  const port = await chooseApiPort();
  const mailbox = await startMailbox();
  let api;
  try {
    api = await startApi({ databaseUrl, smtpUrl: mailbox.smtpUrl, publicUrl: `http://localhost:${port}`, port });
    return await seedDemoCompany({ url: api.url, getSignInCode: mailbox.getSignInCode });
  } finally {
    await api?.close();
    await mailbox.close();
  }
}

async function runSeed() {
  const environment = await findRunningEnvironment();
  const projectCount = environment
    ? await seedDemoCompany({ url: environment.apiUrl, getSignInCode: environment.getSignInCode })
    : await seedThroughOwnServer();

  console.log(projectCount > 0 ? `Added ${projectCount} demo projects.` : 'The demo company is already complete.');
  console.log('Sign in with one of these addresses. "npm run dev" prints each sign-in code.\n');
  for (const { role, name, email } of TEST_LOGINS) console.log(`  ${role.padEnd(10)}${name.padEnd(15)}${email}`);
}

loadEnvFile();

try {
  await runSeed();
} catch (error) {
  console.error(`Seeding failed: ${error.message}`);
  process.exitCode = 1;
}
