#!/bin/sh
# Puts the pack's tiles and glyphs in the app, where MapLibre finds them as asset://map/.
set -eu

pack="$SRCROOT/../geo/pack/app"
if [ ! -d "$pack" ]; then
  echo "error: The map is not built. Run: npm run geo:build" >&2
  exit 1
fi
rsync -a --delete "$pack/tiles" "$pack/glyphs" \
  "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/map/"
