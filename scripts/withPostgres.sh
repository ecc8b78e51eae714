#!/bin/sh
# Runs a command with TEST_DATABASE_URL set to a throw-away cluster on loopback. Needs Debian's postgresql package.
exec pg_virtualenv -t -o fsync=on sh -c \
    'TEST_DATABASE_URL="postgres://$PGUSER:$PGPASSWORD@$PGHOST:$PGPORT/$PGDATABASE" exec "$@"' sh "$@"
