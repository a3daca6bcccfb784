#!/usr/bin/env bash
# Builds the Android and iOS release bundles with Metro and compiles them with hermesc, as the
# native builds do. Fails if a bundle contains a module from dev/ or exceeds the size limit.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly MAX_BYTECODE_BYTES=6000000

case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

list_dev_modules() {
  node - "$1" <<'JS'
const { readFileSync } = require('node:fs');
const { relative } = require('node:path');
const { sources } = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const modulePaths = sources.map((source) => relative('.', source));
console.log(modulePaths.filter((path) => path.startsWith('dev/')).join('\n'));
JS
}

for platform in android ios; do
  bundle=$output_directory/$platform.bundle
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js --bundle-output "$bundle" --sourcemap-output "$bundle.map" \
    --assets-dest "$output_directory/$platform" >/dev/null

  dev_modules=$(list_dev_modules "$bundle.map")
  if [[ -n $dev_modules ]]; then
    printf 'The %s release bundle contains modules from dev/:\n%s\n' "$platform" "$dev_modules" >&2
    exit 1
  fi

  "$hermesc" -w -O -emit-binary -output-source-map -out "$bundle.hbc" "$bundle"
  size_bytes=$(($(wc -c <"$bundle.hbc")))
  echo "$platform: $size_bytes bytes of Hermes bytecode"
  if ((size_bytes >= MAX_BYTECODE_BYTES)); then
    echo "The $platform bytecode must be under MAX_BYTECODE_BYTES=$MAX_BYTECODE_BYTES" >&2
    exit 1
  fi
done
