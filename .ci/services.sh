# Functions for .ci/run that install the system packages and start the servers that the tests need.

OBJECT_STORE_PORT=18333
STARTUP_TIMEOUT_S=90
object_store_pid=

run_as_root() {
  if [ "$(id -u)" -eq 0 ]; then "$@"; else sudo "$@"; fi
}

# Repeats a command until it succeeds, for at most STARTUP_TIMEOUT_S.
wait_until() {
  local deadline=$((SECONDS + STARTUP_TIMEOUT_S))
  until "$@"; do
    if [ "$SECONDS" -ge "$deadline" ]; then
      echo "Timed out after ${STARTUP_TIMEOUT_S}s waiting for: $*" >&2
      return 1
    fi
    sleep 1
  done
}

is_package_installed() {
  [ "$(dpkg-query --show --showformat='${db:Status-Status}' "$1" 2>/dev/null)" = installed ]
}

is_postgresql_ready() {
  pg_isready --quiet --host localhost --port 5432
}

install_system_packages() {
  # The PDF tests print Latin, Arabic and CJK text, emoji and monospaced hashes.
  local packages=(chromium curl fonts-dejavu-core fonts-liberation fonts-noto-cjk fonts-noto-color-emoji fonts-noto-core)
  compgen -G '/usr/lib/postgresql/*/bin/postgres' >/dev/null || packages+=(postgresql)

  local package missing_packages=()
  for package in "${packages[@]}"; do
    is_package_installed "$package" || missing_packages+=("$package")
  done
  [ "${#missing_packages[@]}" -gt 0 ] || return 0

  run_as_root apt-get update --quiet
  run_as_root env DEBIAN_FRONTEND=noninteractive \
    apt-get install --quiet --yes --no-install-recommends "${missing_packages[@]}"
}

# Makes the default DATABASE_URL work: the user postgres, with the password postgres, on localhost:5432.
start_postgresql() {
  if ! is_postgresql_ready; then
    local version
    version=$(pg_lsclusters --no-header | awk '$3 == 5432 { print $1 }')
    run_as_root pg_ctlcluster --skip-systemctl-redirect "$version" main start
    wait_until is_postgresql_ready
  fi

  if ! psql postgres://postgres:postgres@localhost:5432/postgres --command 'SELECT 1' >/dev/null 2>&1; then
    run_as_root su --login postgres --command "psql --command \"ALTER ROLE postgres PASSWORD 'postgres'\""
  fi
}

# Installs SeaweedFS in the given directory, starts it, and exports the variables that enable the S3 tests.
start_object_store() {
  local directory=$1
  export S3_ENDPOINT="http://127.0.0.1:$OBJECT_STORE_PORT"
  export S3_ACCESS_KEY_ID=workmark-test S3_SECRET_ACCESS_KEY=workmark-test-secret

  micromamba create --quiet --yes --prefix "$directory" --channel conda-forge seaweedfs
  mkdir "$directory/data"
  AWS_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY \
    "$directory/bin/weed" server -dir="$directory/data" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
    -s3 -s3.port="$OBJECT_STORE_PORT" -s3.port.iceberg=0 -master.volumeSizeLimitMB=64 -volume.max=100 \
    -volume.minFreeSpace=100MiB -master.telemetry=false >"$directory/server.log" 2>&1 &
  object_store_pid=$!

  if ! wait_until curl --silent --fail --noproxy '*' --output /dev/null "$S3_ENDPOINT/healthz"; then
    cat "$directory/server.log" >&2
    return 1
  fi
}

# The store's data is temporary, so it skips SeaweedFS's slow graceful shutdown.
stop_object_store() {
  [ -n "$object_store_pid" ] || return 0
  kill -KILL "$object_store_pid" || true
  wait "$object_store_pid" 2>/dev/null || true
  object_store_pid=
  unset S3_ENDPOINT
}
