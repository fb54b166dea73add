-- Functions, triggers, views and composite types now come from source files beside their feature.
-- Dropping a function drops its triggers.
drop view match_sides;
drop function
  discover, discovery_walk, discovery_candidates, is_one_cause, discovery_ring,
  discovery_box_around, discovery_follow_hiding, discovery_hides(swipes), discovery_hides(matches),
  discovery_hides(blocks), discovery_follow_account, discovery_follow_status,
  discovery_follow_profile, discovery_refile, discovery_rows, discovery_lists, discovery_strip,
  discovery_band, microdegrees, count_causes, gender_mask, announce_ended_session, anonymise_user,
  guard_badge, keep_balance, refuse_change, keep_tally, age_on, distance_km
  cascade;
drop type discovery_search, discovery_rank, discovery_candidate, discovery_box;
