-- Up Migration

-- Every synced row has a revision, taken from workspaces.latest_revision while that row is locked.
-- The revision indexes are partial, although every row matches, so that the planner cannot choose one for a lookup by
-- id. It otherwise does for a workspace that is newer than its statistics, and scans all of that workspace's rows.
-- User ids in these tables have no foreign key, because a company keeps its records when an account is deleted.

CREATE TABLE workspaces (
  id uuid PRIMARY KEY,
  latest_revision bigint NOT NULL DEFAULT 0,
  revision bigint NOT NULL,
  name text NOT NULL,
  logo_key uuid,
  accent_colour text NOT NULL CHECK (accent_colour ~ '^#[0-9A-F]{6}$'),
  address text,
  phone text,
  email text,
  website text,
  reg_number text,
  footer text,
  next_ref integer NOT NULL CHECK (next_ref > 0),
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL
);

CREATE TABLE members (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  user_id uuid,
  email text NOT NULL,
  name text,
  role text NOT NULL CHECK (role IN ('owner', 'admin', 'office', 'engineer')),
  status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
  invited_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (email, workspace_id),
  CHECK (status <> 'active' OR user_id IS NOT NULL)
);
CREATE UNIQUE INDEX ON members (workspace_id, revision) WHERE revision > 0;

CREATE TABLE customers (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  name text NOT NULL,
  contact_name text,
  phone text,
  email text,
  notes text,
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL,
  PRIMARY KEY (workspace_id, id)
);
CREATE UNIQUE INDEX ON customers (workspace_id, revision) WHERE revision > 0;

CREATE TABLE sites (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  customer_id uuid NOT NULL,
  line1 text NOT NULL,
  line2 text,
  town text NOT NULL,
  postcode text,
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  created_at timestamptz NOT NULL,
  deleted_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, customer_id) REFERENCES customers
);
CREATE UNIQUE INDEX ON sites (workspace_id, revision) WHERE revision > 0;
CREATE INDEX ON sites (customer_id, workspace_id);

CREATE TABLE projects (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  customer_id uuid NOT NULL,
  site_id uuid,
  reference text NOT NULL,
  -- Computed by the application, because lower() depends on the database's locale and devices must agree with it.
  reference_key text NOT NULL,
  previous_reference text,
  title text NOT NULL,
  job_details text,
  notes text,
  status text NOT NULL CHECK (status IN ('in_progress', 'reported', 'archived')),
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  reported_at timestamptz,
  archived_at timestamptz,
  deleted_at timestamptz,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL,
  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, customer_id) REFERENCES customers,
  FOREIGN KEY (workspace_id, site_id) REFERENCES sites
);
CREATE UNIQUE INDEX ON projects (workspace_id, revision) WHERE revision > 0;
CREATE UNIQUE INDEX ON projects (reference_key, workspace_id) WHERE deleted_at IS NULL;
CREATE INDEX ON projects (customer_id, workspace_id);
CREATE INDEX ON projects (site_id, workspace_id);

CREATE TABLE photos (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,

  -- The CaptureRecord.
  capture_project_id uuid NOT NULL,
  source text NOT NULL CHECK (source IN ('camera', 'import')),
  captured_by uuid NOT NULL,
  captured_at timestamptz NOT NULL,
  tz_offset_min smallint NOT NULL,
  clock_offset_ms bigint,
  location_status text NOT NULL CHECK (location_status IN ('ok', 'denied', 'unavailable')),
  lat double precision CHECK (lat BETWEEN -90 AND 90),
  lng double precision CHECK (lng BETWEEN -180 AND 180),
  accuracy_m double precision CHECK (accuracy_m >= 0),
  location_age_ms bigint,
  is_location_mocked boolean NOT NULL,
  device_model text NOT NULL,
  width_px integer NOT NULL CHECK (width_px > 0),
  height_px integer NOT NULL CHECK (height_px > 0),
  sha256 sha256_hex NOT NULL,

  -- The annotation. before_photo_id has no foreign key, because the paired photo may arrive later.
  project_id uuid NOT NULL,
  stage text NOT NULL CHECK (stage IN ('before', 'defect', 'during', 'after', 'completed', 'unassigned')),
  caption text,
  include_in_report boolean NOT NULL,
  -- json keeps the key order, which jsonb would change.
  markup json,
  before_photo_id uuid,
  deleted_at timestamptz,
  updated_by uuid NOT NULL,
  updated_at timestamptz NOT NULL,
  field_updated_at jsonb NOT NULL,

  -- The stored file.
  remote_key text,
  byte_count integer,
  received_at timestamptz,
  purged_at timestamptz,

  PRIMARY KEY (workspace_id, id),
  FOREIGN KEY (workspace_id, capture_project_id) REFERENCES projects,
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects,
  CHECK (num_nulls(remote_key, byte_count, received_at) IN (0, 3)),
  CHECK (purged_at IS NULL OR (deleted_at IS NOT NULL AND remote_key IS NOT NULL))
);
CREATE UNIQUE INDEX ON photos (workspace_id, revision) WHERE revision > 0;
CREATE INDEX ON photos (project_id, workspace_id);
CREATE INDEX ON photos (capture_project_id, workspace_id);
CREATE INDEX ON photos (deleted_at) WHERE deleted_at IS NOT NULL AND purged_at IS NULL;

CREATE FUNCTION refuse_capture_update() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF (NEW.workspace_id, NEW.id, NEW.capture_project_id, NEW.source, NEW.captured_by, NEW.captured_at,
      NEW.tz_offset_min, NEW.clock_offset_ms, NEW.location_status, NEW.lat, NEW.lng, NEW.accuracy_m,
      NEW.location_age_ms, NEW.is_location_mocked, NEW.device_model, NEW.width_px, NEW.height_px, NEW.sha256)
    IS DISTINCT FROM
     (OLD.workspace_id, OLD.id, OLD.capture_project_id, OLD.source, OLD.captured_by, OLD.captured_at,
      OLD.tz_offset_min, OLD.clock_offset_ms, OLD.location_status, OLD.lat, OLD.lng, OLD.accuracy_m,
      OLD.location_age_ms, OLD.is_location_mocked, OLD.device_model, OLD.width_px, OLD.height_px, OLD.sha256)
  THEN
    RAISE integrity_constraint_violation USING MESSAGE = format('capture of photo %s is immutable', OLD.id);
  END IF;
  RETURN NEW;
END
$$;
CREATE TRIGGER capture_is_immutable BEFORE UPDATE ON photos FOR EACH ROW EXECUTE FUNCTION refuse_capture_update();

CREATE TABLE reports (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  project_id uuid NOT NULL,
  version integer NOT NULL CHECK (version > 0),
  previous_version integer,
  title text NOT NULL,
  summary text,
  layout text NOT NULL CHECK (layout IN ('two', 'four')),
  show_location boolean NOT NULL,
  show_timestamps boolean NOT NULL,
  show_evidence_record boolean NOT NULL,
  show_pairs boolean NOT NULL,
  photo_ids uuid[] NOT NULL,
  signed_by text,
  page_count integer,
  -- json, because jsonb refuses the escapes of NUL and of lone surrogates, and a snapshot is stored as sent.
  snapshot json NOT NULL,
  content_sha256 sha256_hex,
  pdf_sha256 sha256_hex NOT NULL,
  pdf_byte_count integer,
  pdf_remote_key text,
  pdf_received_at timestamptz,
  generated_by uuid NOT NULL,
  generated_at timestamptz NOT NULL,
  PRIMARY KEY (workspace_id, id),
  UNIQUE (project_id, workspace_id, version),
  FOREIGN KEY (workspace_id, project_id) REFERENCES projects,
  CHECK ((pdf_remote_key IS NULL) = (pdf_received_at IS NULL))
);
CREATE UNIQUE INDEX ON reports (workspace_id, revision) WHERE revision > 0;

-- The only permitted update records the arrival of the PDF, once.
CREATE FUNCTION refuse_report_update() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  expected reports := OLD;
BEGIN
  IF OLD.pdf_remote_key IS NULL THEN
    expected.revision := NEW.revision;
    expected.pdf_remote_key := NEW.pdf_remote_key;
    expected.pdf_received_at := NEW.pdf_received_at;
  END IF;
  IF NEW::text <> expected::text THEN
    RAISE integrity_constraint_violation USING MESSAGE = format('report %s is immutable', OLD.id);
  END IF;
  RETURN NEW;
END
$$;
CREATE TRIGGER report_is_immutable BEFORE UPDATE ON reports FOR EACH ROW EXECUTE FUNCTION refuse_report_update();

CREATE TABLE logos (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  sha256 sha256_hex NOT NULL,
  remote_key text NOT NULL,
  PRIMARY KEY (workspace_id, id)
);

-- Never pruned: a device can repeat a mutation after any length of time offline.
CREATE TABLE applied_mutations (
  workspace_id uuid NOT NULL REFERENCES workspaces ON DELETE CASCADE,
  id uuid NOT NULL,
  revision bigint NOT NULL,
  PRIMARY KEY (workspace_id, id)
);

-- Written in the transaction that makes the blobs obsolete, so that a crash cannot leave them behind.
-- A key that ends with "/" stands for every blob under it.
CREATE TABLE blob_deletions (
  key text PRIMARY KEY,
  requested_at timestamptz NOT NULL
);
