import { createAppliedMutationRepository } from './appliedMutations.js';
import { createBlobDeletionRepository } from './blobDeletions.js';
import { createEpochRepository } from './epoch.js';
import { createEvidenceRepository } from './evidence.js';
import { createLogoRepository } from './logos.js';
import { createMemberRepository } from './members.js';
import { createPhotoRepository } from './photos.js';
import { createProjectRepository } from './projects.js';
import { createRecordRepository } from './records.js';
import { createReportLinkRepository } from './reportLinks.js';
import { createReportRepository } from './reports.js';
import { createSessionRepository } from './sessions.js';
import { createSignInCodeRepository } from './signInCodes.js';
import { createUserRepository } from './users.js';
import { createWorkspaceRepository } from './workspaces.js';

/**
 * Repositories hold SQL and no rules. Times are ISO 8601 strings, and a `find` method returns null for no match.
 *
 * @param {(statement: string | object, values?: unknown[]) => Promise<object[]>} query Resolves to the rows.
 */
export function createRepositories(query) {
  return {
    appliedMutations: createAppliedMutationRepository(query),
    blobDeletions: createBlobDeletionRepository(query),
    epoch: createEpochRepository(query),
    evidence: createEvidenceRepository(query),
    logos: createLogoRepository(query),
    members: createMemberRepository(query),
    photos: createPhotoRepository(query),
    projects: createProjectRepository(query),
    records: createRecordRepository(query),
    reportLinks: createReportLinkRepository(query),
    reports: createReportRepository(query),
    sessions: createSessionRepository(query),
    signInCodes: createSignInCodeRepository(query),
    users: createUserRepository(query),
    workspaces: createWorkspaceRepository(query),
  };
}
