import type { InviteOutput, TeamMember } from '../../api';
import { i18next } from '../../localization';
import { getDayOffset, joinDetails, type TimeContext } from '../../utils';

export function getUnverifiedSkills({ skills, verifiedSkills }: TeamMember): string[] {
  return skills.filter((skill) => !verifiedSkills.includes(skill));
}

/** The provider's type once their profile is set up, else the member's role. */
export function formatMemberRole({ role, providerType, otherTypeLabel }: TeamMember): string {
  if (providerType === null) {
    return i18next.t(`roles.${role}`);
  }
  return otherTypeLabel ?? i18next.t(`providerTypes.${providerType}`);
}

/** "Provider · expires in 6 days" */
export function formatInviteDetails(invite: InviteOutput, timeContext: TimeContext): string {
  const role = invite.isAdmin ? 'admin' : invite.role;
  const dayCount = getDayOffset(invite.expiresAt, timeContext);
  const expiry =
    dayCount > 0
      ? i18next.t('admin:invites.expiresIn', { count: dayCount })
      : i18next.t('admin:invites.expiresToday');
  return joinDetails(
    role === null ? i18next.t('admin:invites.openRole') : i18next.t(`roles.${role}`),
    invite.status === 'pending' && expiry,
  );
}
