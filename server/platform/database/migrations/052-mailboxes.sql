-- A keyed hash of the mailbox behind an account's address, or of its subject if it has no address.
-- It outlives deletion. A migration has no key, so the server hashes known addresses at start-up.
alter table users add column mailbox_hash text;
update users set mailbox_hash = subject_hash where email is null;
create index on users (mailbox_hash);
create index on users (id) where mailbox_hash is null and email is not null;

-- An address without a tag has the same hash as its mailbox, so those bars cover aliases already.
alter table barred_subjects add column mailbox_hash text;
update barred_subjects set mailbox_hash = subject_hash;
alter table barred_subjects alter column mailbox_hash set not null;
create index on barred_subjects (mailbox_hash);

alter table sign_in_codes rename column email_hash to mailbox_hash;
alter table wrong_guesses rename column email_hash to mailbox_hash;
