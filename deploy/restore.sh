#!/usr/bin/env bash
# Restores the output of backup.sh into an empty database and the media directory.
set -euo pipefail

backup_directory=${1:?Usage: restore.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${FIELDROOM_MEDIA_DIRECTORY:?}"

# This fails, and changes nothing, if the database already has Fieldroom's tables.
pg_restore --single-transaction --no-owner --no-privileges --dbname "$DATABASE_URL" \
  "$backup_directory/database.dump"
rsync --archive "$backup_directory/media/" "$FIELDROOM_MEDIA_DIRECTORY/"
