-- Policies choose the rows; these grants choose the tables and columns. Neither role can update a
-- message's content, or update or delete an attachment, a file or a receipt.
GRANT USAGE ON SCHEMA public TO siegelpost_member, siegelpost_organization;
GRANT SELECT, INSERT ON files, attachments, receipts TO siegelpost_member, siegelpost_organization;
GRANT SELECT (id, name, category, logo, logo_path, suspended_at)
  ON organizations TO siegelpost_member, siegelpost_organization;

GRANT SELECT, UPDATE (display_name, contact_email, locale, push_enabled, terms_accepted_at)
  ON profiles TO siegelpost_member;
GRANT SELECT (id, profile_id, email, has_pin, pin_reset_effective_at)
  ON auth_users TO siegelpost_member;
GRANT SELECT (id, profile_id, device_name, created_at, last_used_at, expires_at), DELETE
  ON sessions TO siegelpost_member;
GRANT SELECT, INSERT, UPDATE (encrypted_token, platform, updated_at), DELETE
  ON push_tokens TO siegelpost_member;
GRANT SELECT, INSERT, UPDATE (encrypted_name), DELETE ON folders TO siegelpost_member;
GRANT SELECT, INSERT ON feedback TO siegelpost_member;
GRANT SELECT, UPDATE (status, revoked_at, display_name) ON connections TO siegelpost_member;
GRANT SELECT, INSERT,
  UPDATE (read_at, replied_at, reply_dismissed, folder_id, deleted_by_member, change_sequence)
  ON messages TO siegelpost_member;
GRANT INSERT ON organization_events TO siegelpost_member;

GRANT SELECT, INSERT, DELETE ON invitations TO siegelpost_organization;
GRANT SELECT, UPDATE (status, revoked_at) ON connections TO siegelpost_organization;
GRANT
  SELECT (id, profile_id, organization_id, connection_id, direction, encrypted_content,
    in_reply_to_id, reply_due_on, delivered_at, read_at),
  INSERT, UPDATE (read_at, change_sequence)
  ON messages TO siegelpost_organization;
GRANT SELECT, INSERT ON organization_events TO siegelpost_organization;
GRANT SELECT, INSERT, UPDATE (url, encrypted_secret), DELETE ON webhooks TO siegelpost_organization;
--> statement-breakpoint

-- Each party advances the other's counter and enqueues jobs without being able to read either.
CREATE FUNCTION advance_change_sequence(target_profile_id uuid) RETURNS bigint
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  next_sequence bigint;
BEGIN
  INSERT INTO mailbox_counters VALUES (target_profile_id, 1)
  ON CONFLICT (profile_id) DO UPDATE SET change_sequence = mailbox_counters.change_sequence + 1
  RETURNING change_sequence INTO next_sequence;
  RETURN next_sequence;
END
$$;

CREATE FUNCTION advance_event_sequence(
  target_organization_id uuid, OUT next_sequence bigint, OUT has_webhook boolean
) LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  -- Waiters for this lock are served in order; those for a frequently updated row are not.
  PERFORM pg_advisory_xact_lock(hashtextextended(target_organization_id::text, 0));
  INSERT INTO organization_counters VALUES (target_organization_id, 1)
  ON CONFLICT (organization_id) DO UPDATE SET event_sequence = organization_counters.event_sequence + 1
  RETURNING event_sequence INTO next_sequence;
  has_webhook := EXISTS (SELECT FROM webhooks WHERE organization_id = target_organization_id);
END
$$;

CREATE FUNCTION enqueue_job(
  job_name text, payload json, run_at timestamptz, job_key text, queue_name text
) RETURNS void LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  PERFORM graphile_worker.add_job(job_name, payload, queue_name, run_at, job_key => job_key);
END
$$;

REVOKE EXECUTE ON FUNCTION advance_change_sequence, advance_event_sequence, enqueue_job FROM PUBLIC;
GRANT EXECUTE ON FUNCTION advance_change_sequence, advance_event_sequence, enqueue_job
  TO siegelpost_member, siegelpost_organization;
--> statement-breakpoint

-- An attachment grants access to its file, and the foreign key ignores row-level security. A policy
-- cannot make this check, because the policy on files refers back to attachments.
CREATE FUNCTION assert_file_visible() RETURNS trigger
LANGUAGE plpgsql SET search_path = public, pg_temp AS $$
BEGIN
  IF NOT EXISTS (SELECT FROM files WHERE id = NEW.file_id) THEN
    RAISE foreign_key_violation USING MESSAGE = 'file_id does not name a file that the role can read';
  END IF;
  RETURN NEW;
END
$$;

CREATE TRIGGER attachments_visible_file BEFORE INSERT ON attachments
  FOR EACH ROW EXECUTE FUNCTION assert_file_visible();
