#!/usr/bin/env bash
# Builds the release bundle of each platform, compiles it to Hermes bytecode, and fails if it is
# too large or contains a module from dev/ or test/, or a library of the browser preview.
set -euo pipefail
cd "$(dirname "$0")/../apps/mobile"

max_bytecode_size=6000000
development_module_pattern='/apps/mobile/(dev|test)/|/node_modules/(sql\.js|react-native-web)/'
output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT
case "$(uname)" in
  Darwin) hermesc=../../node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=../../node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

for platform in android ios; do
  bundle=$output_directory/$platform.bundle
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle" --assets-dest "$output_directory/$platform" \
    --sourcemap-output "$bundle.map.json" >/dev/null
  node --print 'require(process.argv[1]).sources.join("\n")' "$bundle.map.json" >"$bundle.modules"
  if ! grep -q '/apps/mobile/src/' "$bundle.modules"; then
    echo "the $platform source map must list absolute paths" >&2
    exit 1
  fi
  if grep -E "$development_module_pattern" "$bundle.modules"; then
    echo "the $platform release bundle contains the development modules above" >&2
    exit 1
  fi
  "$hermesc" -O -w -emit-binary -output-source-map -out "$bundle.hbc" "$bundle"
  bytecode_size=$(($(wc -c <"$bundle.hbc")))
  echo "$platform: $bytecode_size bytes of Hermes bytecode"
  node ../../scripts/print-largest-packages.mjs "$bundle" "$bundle.map.json"
  if ((bytecode_size > max_bytecode_size)); then
    echo "the $platform bytecode must be at most $max_bytecode_size bytes, got $bytecode_size" >&2
    exit 1
  fi
done
