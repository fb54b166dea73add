#!/usr/bin/env bash
# Point-in-time recovery for a PostgreSQL that you run yourself. See docs/deployment.md.
# Run it as PostgreSQL's own user, with BACKUP_DIR and, for a restore, PGDATA.
set -euo pipefail
umask 077

wal="${BACKUP_DIR:?}/wal"
bases="$BACKUP_DIR/base"
keep_days="${BACKUP_KEEP_DAYS:-7}"

fail() {
  echo "$1" >&2
  exit 1
}

# PostgreSQL reuses a segment once this succeeds, so by then the copy must be whole and on disk.
archive() {
  local source="$1" target="$wal/$2.gz"
  mkdir -p "$wal"
  if [ -e "$target" ]; then
    gzip -dc "$target" | cmp -s - "$source" || fail "$target belongs to another database."
    return
  fi
  gzip -1 <"$source" >"$target.draft"
  sync "$target.draft"
  mv "$target.draft" "$target"
  sync "$wal"
}

# A status above 125 stops the recovery. PostgreSQL would take any other as the archive's end.
fetch() {
  [ -e "$wal/$1.gz" ] || exit 1
  gzip -dc "$wal/$1.gz" >"$2" || exit 126
}

base() {
  local draft="$BACKUP_DIR/draft"
  rm -rf "$draft"
  mkdir -p "$bases" "$wal"
  pg_basebackup --pgdata="$draft" --format=tar --gzip --wal-method=none --checkpoint=fast "$@"
  sync "$draft/base.tar.gz"
  mv "$draft/base.tar.gz" "$bases/$(date +%s).tar.gz"
  rm -r "$draft"
  # The log is kept a day longer, so that it reaches back to the start of the oldest base.
  find "$bases" -type f -mmin "+$((keep_days * 1440))" -delete
  find "$wal" -type f ! -name '*.history.gz' -mmin "+$(((keep_days + 1) * 1440))" -delete
}

restore() {
  local target="${1:-}" limit chosen='' file
  limit="$(date --date="${target:-tomorrow}" +%s)"
  [ -z "$(ls -A "${PGDATA:?}")" ] || fail "$PGDATA is not empty. Move the old data away first."
  for file in "$bases"/*.tar.gz; do
    if [ -e "$file" ] && [ "$(basename "$file" .tar.gz)" -lt "$limit" ]; then chosen="$file"; fi
  done
  [ -n "$chosen" ] || fail "$bases has no backup from before ${target:-now}."

  tar -xzf "$chosen" -C "$PGDATA"
  chmod 700 "$PGDATA"
  # An empty target replaces any that an earlier restore left in the backup.
  cat >>"$PGDATA/postgresql.auto.conf" <<SETTINGS
restore_command = 'BACKUP_DIR="$BACKUP_DIR" bash "$(realpath "$0")" fetch %f %p'
recovery_target_time = '${target:+$(date --utc --date="$target" '+%F %T.%6N+00')}'
recovery_target_action = promote
SETTINGS
  touch "$PGDATA/recovery.signal"
  echo "Unpacked $chosen. Start PostgreSQL, and it replays the log up to ${target:-its end}."
}

case "${1:-}" in
  archive | fetch | base | restore) "$@" ;;
  *) fail "Usage: $0 base [pg_basebackup options] | restore [time] | archive %p %f" ;;
esac
