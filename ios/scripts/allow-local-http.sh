#!/bin/sh
# Debug builds reach Metro and the Firebase emulators over plain HTTP. Releases allow none.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  /usr/libexec/PlistBuddy -c "Set :NSAppTransportSecurity:NSAllowsLocalNetworking true" \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
