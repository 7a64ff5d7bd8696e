export function createReportRepository(query) {
  return {
    /** 0 when the project has no report. */
    async getLatestVersion(workspaceId, projectId) {
      const [{ version }] = await query(
        'SELECT coalesce(max(version), 0) AS version FROM reports WHERE workspace_id = $1 AND project_id = $2',
        [workspaceId, projectId],
      );
      return version;
    },
  };
}
