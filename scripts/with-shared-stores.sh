#!/usr/bin/env bash
# Runs a command with a throwaway PostgreSQL and S3 store (SeaweedFS) on loopback, which it finds
# through TEST_DATABASE_URL and TEST_S3_*. It uses Debian's PostgreSQL if that is installed, as it
# must be for root. What is missing, micromamba installs once, outside the checkout. Usage:
#   TEST_FSYNC=on scripts/with-shared-stores.sh npm run bench -- server
set -euo pipefail

from_conda_forge() {
  local prefix="${XDG_CACHE_HOME:-$HOME/.cache}/weight-workout-tracker/$1"
  if [[ ! -x $prefix/bin/$3 ]]; then
    micromamba create --quiet --yes --prefix "$prefix" --override-channels --channel conda-forge "$1=$2" >&2
  fi
  PATH="$prefix/bin:$PATH"
}

from_conda_forge seaweedfs 4 weed
if initdb=$(compgen -G '/usr/lib/postgresql/*/bin/initdb' | sort -V | tail -n 1); then
  PATH="${initdb%/*}:$PATH"
else
  from_conda_forge postgresql 17 initdb
fi

scratch=$(mktemp -d)
# PostgreSQL refuses to run as root.
as_postgres() {
  if ((EUID == 0)); then (cd / && setpriv --reuid=nobody --regid=nogroup --clear-groups "$@"); else "$@"; fi
}
finish() {
  if [[ -n ${weed:-} ]]; then kill -KILL "$weed" && wait "$weed"; fi 2>/dev/null || true
  as_postgres pg_ctl --silent -D "$scratch/postgres/data" -m immediate stop || true
  rm -rf "$scratch"
}
trap finish EXIT

read -r secret postgres s3 s3_rpc master master_rpc volume volume_rpc filer filer_rpc < <(node -e '
  const { once } = require("node:events");
  const servers = Array.from({ length: 9 }, () => require("node:net").createServer().listen(0, "127.0.0.1"));
  Promise.all(servers.map((server) => once(server, "listening"))).then(() => {
    console.log(crypto.randomUUID(), servers.map((server) => server.address().port).join(" "));
    process.exit();
  });')

mkdir -m 700 "$scratch/seaweed" "$scratch/postgres"
cat >"$scratch/seaweed/s3.json" <<JSON
{ "identities": [{ "name": "tests", "actions": ["Admin", "Read", "Write", "List"],
  "credentials": [{ "accessKey": "tests", "secretKey": "$secret" }] }] }
JSON
(cd "$scratch/seaweed" && exec weed server -dir=. \
  -ip=127.0.0.1 -ip.bind=127.0.0.1 -s3.ip.bind=127.0.0.1 -master.telemetry=false \
  -master.peers=none -master.port="$master" -master.port.grpc="$master_rpc" -master.volumeSizeLimitMB=1024 \
  -volume.port="$volume" -volume.port.grpc="$volume_rpc" -volume.max=32 -volume.minFreeSpace=0 \
  -filer.port="$filer" -filer.port.grpc="$filer_rpc" -filer.localSocket=filer.sock \
  -s3 -s3.port="$s3" -s3.port.grpc="$s3_rpc" -s3.port.iceberg=0 -s3.localSocket=s3.sock \
  -s3.config=s3.json >log 2>&1) &
weed=$!

echo "$secret" >"$scratch/postgres/password"
if ((EUID == 0)); then chmod 711 "$scratch" && chown -R nobody "$scratch/postgres"; fi
as_postgres initdb -D "$scratch/postgres/data" --no-sync --no-locale --encoding=UTF8 \
  --username=tests --auth=scram-sha-256 --pwfile="$scratch/postgres/password" >/dev/null
as_postgres pg_ctl --silent -D "$scratch/postgres/data" -l "$scratch/postgres/log" start -o \
  "-h 127.0.0.1 -p $postgres -k '' -c max_connections=300 -c fsync=${TEST_FSYNC:-off}"

export TEST_DATABASE_URL="postgres://tests:$secret@127.0.0.1:$postgres/postgres"
export TEST_S3_ENDPOINT="http://127.0.0.1:$s3" TEST_S3_BUCKET=photos
export TEST_S3_ACCESS_KEY_ID=tests TEST_S3_SECRET_ACCESS_KEY="$secret"

put() {
  curl --silent --fail --noproxy '*' --output /dev/null --max-time 20 --request PUT \
    --aws-sigv4 aws:amz:us-east-1:s3 --user "tests:$secret" \
    --header 'x-amz-content-sha256: UNSIGNED-PAYLOAD' "$TEST_S3_ENDPOINT/$TEST_S3_BUCKET$1" "${@:2}"
}
# The store answers some time before it can keep an object.
deadline=$((SECONDS + 90))
until put '' || true; put /ready --data ready; do
  if ((SECONDS > deadline)); then tail -n 30 "$scratch/seaweed/log" >&2 && exit 1; fi
  sleep 0.5
done

"$@"
