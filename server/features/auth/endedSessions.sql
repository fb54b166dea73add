-- Tells every server process, at commit, to close the sockets of a session that was ended early.
-- As a trigger it cannot be forgotten by a writer, or lost in a crash just after the commit.
create function announce_ended_session() returns trigger language plpgsql as $$
begin
  perform pg_notify('session_ended', old.id::text);
  return null;
end $$;

create trigger deleted after delete on sessions
  for each row execute function announce_ended_session();

create trigger cut_short after update of expires_at on sessions
  for each row when (new.expires_at < old.expires_at) execute function announce_ended_session();
