#!/usr/bin/env bash
# Copies the database and the media of a running server into a directory.
set -euo pipefail
umask 077

backup_directory=${1:?Usage: backup.sh BACKUP_DIRECTORY}
: "${DATABASE_URL:?}" "${FIELDROOM_MEDIA_DIRECTORY:?}"
RSYNC_FILE_VANISHED=24

copy_media() {
  rsync --archive --exclude /live "$FIELDROOM_MEDIA_DIRECTORY/" "$backup_directory/media/" ||
    (($? == RSYNC_FILE_VANISHED))
}

mkdir -p "$backup_directory"
# The first copy keeps files that are purged during the dump; the second adds those uploaded.
copy_media
pg_dump --format custom --file "$backup_directory/database.dump.partial" "$DATABASE_URL"
copy_media
mv "$backup_directory/database.dump.partial" "$backup_directory/database.dump"
