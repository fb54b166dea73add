# Has React Native write a release's source map, without which its crash reports cannot be read.
# It must not be in the build folder, where React Native deletes a file of the same name.
if [ "$CONFIGURATION" = Release ]; then
  mkdir -p "$SRCROOT/../sourcemaps"
  export SOURCEMAP_FILE="$SRCROOT/../sourcemaps/ios-$MARKETING_VERSION-$CURRENT_PROJECT_VERSION.map"
fi
