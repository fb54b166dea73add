# Bundles Firebase's file when there is one. Only a debug build may go without it.
set -eu

source="$SRCROOT/GiftDating/GoogleService-Info.plist"
bundled="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"

if [ -f "$source" ]; then
  cp "$source" "$bundled"
elif [ "$CONFIGURATION" = Debug ]; then
  rm -f "$bundled"
  echo "note: No GoogleService-Info.plist, so this build has no push and no crash reports."
else
  echo "error: A release build needs $source. See docs/phone-builds.md." >&2
  exit 1
fi
