#!/bin/sh
# An Xcode build phase. Only a Debug build keeps Info.plist's exception for a local HTTP server.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  exit 0
fi

cd "$SRCROOT/.."
env_file=${ENVFILE:-.env}
if ! grep -Eq "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: API_URL in $env_file must start with https:// in a release build" >&2
  exit 1
fi

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
