#!/usr/bin/env bash
# Bundles the app for both phones as a release build does, and compiles each
# bundle to Hermes bytecode. Catches imports and syntax that only the browser
# build accepts.
set -euo pipefail
cd "$(dirname "$0")/.."

case "$(uname -s)" in
  Darwin) host=osx-bin ;;
  *) host=linux64-bin ;;
esac
hermesc=node_modules/hermes-compiler/hermesc/$host/hermesc

for platform in ios android; do
  out=.cache/phones/$platform
  rm -rf "$out"
  mkdir -p "$out"
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js --bundle-output "$out/main.js" --assets-dest "$out"
  "$hermesc" -O -w -emit-binary -out "$out/main.hbc" "$out/main.js"
  echo "$platform: $(($(wc -c <"$out/main.hbc") / 1024)) KiB of bytecode in $out/main.hbc"
done
