#!/usr/bin/env bash
# Fails when server/openapi.json or src/api/generated/ differs from what the server's code generates.
set -euo pipefail
cd "$(dirname "$0")/.."

# Inside the project, because the generator reads the nearest tsconfig.json.
output_directory=.cache/api-client
trap 'rm -rf "$output_directory"' EXIT

report_stale_file() {
  echo "$1 is stale. Run \`npm run generate:api\`." >&2
  exit 1
}

poetry -C server run foredue openapi | diff --brief server/openapi.json - || report_stale_file server/openapi.json
npx openapi-ts --output "$output_directory" --silent --no-log-file
npx tsx scripts/writeApiConstants.ts "$output_directory"
diff --brief --recursive src/api/generated "$output_directory" || report_stale_file src/api/generated/
