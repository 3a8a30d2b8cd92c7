// The mail that confirms a deletion request, and later the purge.
import { isOwner } from '../../domain/access.js';
import { FORMER_MEMBER_NAME } from '../../domain/team.js';
import { formatInstant } from '../../domain/time.js';
import { queueAccountMail } from '../auth/accountMail.js';

export const formatPurgeDate = (company, purgeAt) =>
  formatInstant(purgeAt, company.timeZone, 'MMMM D, YYYY');

const describeRecourse = ({ config }) =>
  `If this is a mistake, write to ${config.supportEmail} before that date.`;

export const queueCompanyClosedMails = async (context, teamUsers, purgeAt) => {
  const { company, user } = context;
  for (const recipient of teamUsers.filter(teamUser => teamUser.active)) {
    await queueAccountMail(context, {
      to: recipient.email,
      subject: `${company.name} is being deleted from Eavesline`,
      paragraphs: [
        `${user.name} asked to delete ${company.name}. Everyone is signed out, and the website form and customer links have stopped.`,
        `All of its accounts, records and photos will be erased for good on ${formatPurgeDate(company, purgeAt)}.`,
        describeRecourse(context),
      ],
    });
  }
};

export const queueAccountClosedMails = async (context, teamUsers, purgeAt) => {
  const { company, user } = context;
  await queueAccountMail(context, {
    to: user.email,
    subject: 'Your Eavesline account is being deleted',
    paragraphs: [
      `Your account with ${company.name} is closed. Your name, e-mail and phone will be erased on ${formatPurgeDate(company, purgeAt)}.`,
      `The company keeps its own records, which will then show “${FORMER_MEMBER_NAME}”.`,
      describeRecourse(context),
    ],
  });
  if (!user.active) {
    return;
  }
  const otherOwners = teamUsers.filter(
    teamUser => teamUser.active && isOwner(teamUser) && teamUser.id !== user.id,
  );
  for (const owner of otherOwners) {
    await queueAccountMail(context, {
      to: owner.email,
      subject: `${user.name} left ${company.name}`,
      paragraphs: [
        `${user.name} deleted their account. Their open leads, appointments, follow-ups and jobs went to the company’s longest-standing owner.`,
      ],
    });
  }
};

export const queuePurgedMail = (context, email, description) =>
  queueAccountMail(context, {
    to: email,
    subject: 'Your Eavesline data has been erased',
    paragraphs: [`As requested, ${description} have now been erased.`],
  });
