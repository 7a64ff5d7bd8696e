-- Up Migration

-- Not synced: a device asks for a report's links when it shows them.
CREATE TABLE report_links (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  report_id uuid NOT NULL,
  token_hash sha256_hex NOT NULL UNIQUE,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  opened_at timestamptz,
  revoked_at timestamptz,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, report_id) REFERENCES reports ON DELETE CASCADE
);
CREATE INDEX ON report_links (report_id, workspace_id);

-- For the verification page, which looks a hash up across all workspaces.
CREATE INDEX ON photos (sha256);
CREATE INDEX ON reports (pdf_sha256);
