#!/usr/bin/env bash
# Fails if regenerating server/openapi.json or src/api/generated.ts changes either file.
set -euo pipefail
cd "$(dirname "$0")/.."

generated_files=(server/openapi.json src/api/generated.ts)

checksums_before=$(cksum "${generated_files[@]}")
npm run --silent generate:api

if [[ $(cksum "${generated_files[@]}") != "$checksums_before" ]]; then
  echo "Regenerated out-of-date files; review and commit: ${generated_files[*]}" >&2
  exit 1
fi
