import { createAccountService } from './accounts.js';
import { createBlobService } from './blobs.js';
import { createEvidenceExportService } from './evidenceExports.js';
import { createLogoService } from './logos.js';
import { createMaintenanceService } from './maintenance.js';
import { createMemberService } from './members.js';
import { createPhotoService } from './photos.js';
import { createPurgeService } from './purge.js';
import { createRenditionService } from './renditions.js';
import { createReportLinkService } from './reportLinks.js';
import { createReportService } from './reports.js';
import { createSessionService } from './sessions.js';
import { createSignInCodeService } from './signInCodes.js';
import { createSyncService } from './sync.js';
import { createVerificationService } from './verification.js';
import { createWorkspaceService } from './workspaces.js';

export function createServices({ config, database, blobStore, mailer, clock, logger }) {
  const blobs = createBlobService({ database, blobStore, clock });
  const logos = createLogoService({ database, blobs });
  const purge = createPurgeService({ database, clock });
  const renditions = createRenditionService({ blobs, logger });
  const sessions = createSessionService({ database, clock });
  const signInCodes = createSignInCodeService({ config, database, mailer, clock });
  const workspaces = createWorkspaceService({ database, clock });

  const maintenanceTasks = [
    purge.purgeExpiredPhotos,
    blobs.deleteQueuedBlobs,
    blobs.deleteAbandonedUploads,
    sessions.deleteExpiredSessions,
    signInCodes.deleteExpiredCodes,
  ];

  return {
    accounts: createAccountService({ database, clock, signInCodes, sessions }),
    blobs,
    evidenceExports: createEvidenceExportService({ config, database, clock, blobs }),
    health: { checkDatabase: () => database.epoch.getEpoch() },
    logos,
    maintenance: createMaintenanceService({ tasks: maintenanceTasks, logger }),
    members: createMemberService({ database, mailer, clock, workspaces }),
    photos: createPhotoService({ database, clock, blobs, renditions }),
    reportLinks: createReportLinkService({ config, database, clock, blobs, logos }),
    reports: createReportService({ database, clock, blobs }),
    sessions,
    signInCodes,
    sync: createSyncService({ database, clock }),
    verification: createVerificationService({ database }),
    workspaces,
  };
}
