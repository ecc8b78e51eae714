#!/bin/sh
# Runs the services' tests, or those named, and the phone's screens on SQLite 3.9.2, which Android 7 has.
set -eu

if [ -z "${OLD_SQLITE:-}" ]; then
    prefix=$PWD/.cache/sqlite-3.9.2
    [ -d "$prefix" ] || micromamba create -qy -p "$prefix" -c conda-forge --override-channels sqlite=3.9.2
    export OLD_SQLITE="$prefix/lib/libsqlite3.so"
fi

npx vitest run --project node --mode old-sqlite "${@:-src/services}"
[ $# -gt 0 ] || THOROUGH=1 npx jest src/screens/screens.phone
