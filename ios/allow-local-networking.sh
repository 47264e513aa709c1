#!/bin/sh
# Xcode build phase. A Debug build reaches Metro and the API over HTTP on the local network.
# The exception is added to the built Info.plist only, so that no Release build contains it.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  built_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$built_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'Connects to the development servers.' "$built_plist"
fi
