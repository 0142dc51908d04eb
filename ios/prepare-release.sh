#!/bin/bash
# The target's "Prepare release" build phase.
set -e

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

# Sets NODE_BINARY from .xcode.env.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

# react-native-config builds without an error when its file is missing.
cd "$SRCROOT/.."
"$NODE_BINARY" scripts/checkReleaseSettings.mjs ios "$(cat .env.production)"

# Only debug builds use cleartext, for Metro and the dev server.
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
