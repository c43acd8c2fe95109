import { Argument, Command } from 'commander';
import { auth, nullIfNoUser } from '../../functions/src/account/caller';
import { connectToProject } from '../cli/connect';
import { run } from '../cli/run';

const ROLES = { grant: 'moderator', withdraw: 'driver' };

async function setRole(
  action: keyof typeof ROLES,
  who: string,
  { project }: { project: string },
): Promise<void> {
  await connectToProject(project, 'FIREBASE_AUTH_EMULATOR_HOST');
  const lookUp = who.includes('@')
    ? auth().getUserByEmail(who)
    : auth().getUser(who);
  const user = await lookUp.catch(nullIfNoUser);
  if (!user) {
    throw new Error(
      `No user ${who} in ${project}. They must sign in to the app once first.`,
    );
  }
  const role = ROLES[action];
  await auth().setCustomUserClaims(user.uid, { ...user.customClaims, role });
  console.error(`${user.email ?? user.uid} is now a ${role}.`);
}

run(
  new Command('role')
    .description(
      'Grants or withdraws the moderator role. The server obeys at once; the app shows the change at its next launch.',
    )
    .addArgument(new Argument('<action>').choices(Object.keys(ROLES)))
    .argument('<user>', 'an email address or a user id')
    .requiredOption('--project <id>', 'the Firebase project')
    .action(setRole),
);
