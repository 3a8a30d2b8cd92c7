// Rules for a company's staff.
import { object } from 'yup';
import { isOwner, ROLES } from './access.js';
import { enumField, idField } from './fields.js';

export const ROLE_LABELS = { owner: 'Owner', member: 'Member' };
export const ROLE_DESCRIPTIONS = {
  owner: 'Owners see everything, and manage pricing, the team and the company.',
  member:
    'Members see the whole schedule, their own leads and jobs, and unassigned leads.',
};
export const INVITE_LIFETIME_DAYS = 7;
export const FORMER_MEMBER_NAME = 'Former team member';

export const roleSchema = object({
  role: enumField('Role', ROLES, { required: true }),
});
export const deactivationSchema = object({
  successorId: idField('Who takes the work'),
});

/** The last active owner cannot be demoted, deactivated or removed. */
export const isLastOwner = (user, teamUsers) => {
  const owners = teamUsers.filter(
    teamUser => teamUser.active && isOwner(teamUser),
  );
  return owners.length === 1 && owners[0].id === user.id;
};
