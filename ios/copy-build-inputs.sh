#!/bin/sh
# An Xcode build phase: copies the city database and the Google Maps key into
# the app bundle. React Native's with-environment.sh provides NODE_BINARY.
set -e

resource_directory="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
cd "$SRCROOT/.."

"$NODE_BINARY" --import=tsx scripts/nativeBuild/copyCityDatabase.ts "$resource_directory"
"$NODE_BINARY" --import=tsx scripts/nativeBuild/printGoogleMapsApiKey.ts >"$resource_directory/GoogleMapsApiKey.txt"
