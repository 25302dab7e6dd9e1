#!/usr/bin/env bash
# Installs the server from its wheel, and from the git URL of this checkout's HEAD, each into a
# new virtual environment outside the checkout. Each must migrate an empty database and serve.
set -euo pipefail

repository_directory=$(cd "$(dirname "$0")/.." && pwd)
server_directory=$repository_directory/server

# Runs with the production settings of an empty database in the environment.
check_installation() {
  cd "$1"
  bin/trato migrate
  local invitation_link
  invitation_link=$(bin/trato create-organization Loja --manager-email manager@example.com |
    grep --only-matching 'http.*')
  bin/python -c 'import trato.production.worker'
  bin/uvicorn trato.production.api:app --port "$API_PORT" 2>api.log &
  trap 'kill $!; wait' EXIT
  for url in "$PUBLIC_URL/health/ready" "$PUBLIC_URL/static/base.css" "$invitation_link"; do
    if ! curl --fail --silent --retry 60 --retry-delay 1 --retry-connrefused "$url" >/dev/null; then
      cat api.log >&2
      echo "GET ${url%%\?*} failed" >&2
      exit 1
    fi
  done
}

check_requirement() {
  local environment_directory=$work_directory/$1 requirement=$2
  poetry -C "$server_directory" run python -m venv "$environment_directory"
  "$environment_directory/bin/pip" install --quiet --no-compile --disable-pip-version-check \
    "$requirement"
  poetry -C "$server_directory" run python -m dev.production_stack run \
    "$repository_directory/scripts/check-server-package.sh" check-installation \
    "$environment_directory"
  echo "The $1 installation migrates and serves."
}

if [[ ${1:-} == check-installation ]]; then
  check_installation "$2"
  exit
fi

work_directory=$(mktemp -d)
trap 'rm -rf "$work_directory"' EXIT

poetry -C "$server_directory" build --quiet --format wheel --output "$work_directory/dist"
wheel_path=$(echo "$work_directory"/dist/*.whl)
if python3 -m zipfile --list "$wheel_path" | tail -n +2 | grep --invert-match '^trato[/-]'; then
  echo "the wheel must hold only the trato package" >&2
  exit 1
fi

check_requirement wheel "$wheel_path"
commit=$(git -C "$repository_directory" rev-parse HEAD)
check_requirement git "git+file://$repository_directory@$commit#subdirectory=server"
