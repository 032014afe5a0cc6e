# Sourced by .ci/run: installs and starts what the tests need. Expects Debian, root, and
# $work_directory, a temporary directory.

readonly DEFAULT_MAINTENANCE_URL=postgres://postgres:postgres@127.0.0.1:5432/postgres

has_command() {
  command -v "$1" >/dev/null
}

install_packages() {
  apt-get update -qq
  DEBIAN_FRONTEND=noninteractive apt-get install -y -qq --no-install-recommends "$@" >/dev/null
}

# Repeats a command for up to 30 s, and shows only the output of a final failure.
wait_until() {
  for _ in {1..60}; do
    "$@" &>/dev/null && return
    sleep 0.5
  done
  "$@"
}

find_free_port() {
  node -e 'const server = net.createServer().listen(0, "127.0.0.1", () => {
    process.stdout.write(String(server.address().port))
    server.close()
  })'
}

install_test_tools() {
  has_command chromium || install_packages chromium
  has_command pg_dump || install_packages postgresql-client
}

start_postgresql() {
  [[ -n ${DATABASE_URL:-} ]] && return
  if ! pg_isready --quiet --dbname "$DEFAULT_MAINTENANCE_URL"; then
    install_packages postgresql
    service postgresql start
    wait_until pg_isready --dbname "$DEFAULT_MAINTENANCE_URL"
    runuser -u postgres -- psql --quiet --command "alter role postgres password 'postgres'"
  fi
}

write_garage_config() {
  local s3_port=$1 rpc_port=$2
  cat >"$GARAGE_CONFIG_FILE" <<TOML
metadata_dir = "$work_directory/garage-metadata"
data_dir = "$work_directory/garage-data"
replication_factor = 1
rpc_bind_addr = "127.0.0.1:$rpc_port"
rpc_public_addr = "127.0.0.1:$rpc_port"
rpc_secret = "$(openssl rand -hex 32)"

[s3_api]
s3_region = "$TEST_S3_REGION"
api_bind_addr = "127.0.0.1:$s3_port"
TOML
}

create_garage_bucket() {
  garage layout assign --zone ci --capacity 1G "$(garage node id --quiet | cut -d @ -f 1)"
  garage layout apply --version 1
  garage key import --yes "$TEST_S3_ACCESS_KEY_ID" "$TEST_S3_SECRET_ACCESS_KEY"
  garage bucket create "$TEST_S3_BUCKET"
  garage bucket allow --read --write --key "$TEST_S3_ACCESS_KEY_ID" "$TEST_S3_BUCKET"
}

# Starts Garage, an S3-compatible server, on loopback. Sets $garage_pid and exports TEST_S3_*.
start_s3_server() {
  if ! has_command garage; then
    micromamba create --yes --quiet --prefix "$work_directory/garage" --channel conda-forge garage=2
    PATH=$PATH:$work_directory/garage/bin
  fi

  local s3_port
  s3_port=$(find_free_port)
  TEST_S3_ENDPOINT=http://127.0.0.1:$s3_port
  TEST_S3_REGION=garage
  TEST_S3_BUCKET=siegelpost-test
  TEST_S3_ACCESS_KEY_ID=GK$(openssl rand -hex 12)
  TEST_S3_SECRET_ACCESS_KEY=$(openssl rand -hex 32)
  export "${!TEST_S3_@}"

  local -x GARAGE_CONFIG_FILE=$work_directory/garage.toml RUST_LOG=error
  write_garage_config "$s3_port" "$(find_free_port)"
  garage server &
  garage_pid=$!
  wait_until garage status
  create_garage_bucket >/dev/null
}
