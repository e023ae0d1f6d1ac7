#!/bin/sh
# An Xcode build phase. Only a Debug build may use plain HTTP, for Metro and the development server.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
    exit 0
fi

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/checkReleaseApiUrl.mts
plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
