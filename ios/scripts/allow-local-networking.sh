# A debug build reaches Metro and a local server over plain HTTP. The exception goes into the built
# Info.plist, not the source, so a release never has it.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking":true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
