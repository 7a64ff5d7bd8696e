/** Team changes need a connection. Each resolves once the changed member has been pulled. */
export function createTeamService({ api, sync }) {
  async function requestChange(method, path, body) {
    const member = await api.request(method, path, { body });
    await sync.syncNow();
    return member;
  }

  // Inviting an invited address again resends its e-mail and restarts its expiry.
  const inviteMember = ({ email, role }) => requestChange('POST', '/members', { email, role });

  return {
    inviteMember,
    resendInvite: inviteMember,
    changeRole: (memberId, role) => requestChange('PATCH', `/members/${memberId}`, { role }),
    removeMember: (memberId) => requestChange('DELETE', `/members/${memberId}`),
  };
}
