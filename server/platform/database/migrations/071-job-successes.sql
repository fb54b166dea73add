alter table job_runs add column succeeded_at timestamptz;
