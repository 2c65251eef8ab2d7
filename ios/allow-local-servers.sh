#!/bin/sh
# Metro and the dev server speak plain HTTP, which only a debug build's Info.plist may allow.
[ "$CONFIGURATION" = Debug ] || exit 0

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
