CREATE TYPE "public"."platform" AS ENUM('ios', 'android');--> statement-breakpoint
CREATE TYPE "public"."connection_status" AS ENUM('active', 'revoked');--> statement-breakpoint
CREATE TYPE "public"."mime_type" AS ENUM('application/pdf', 'image/jpeg', 'image/png');--> statement-breakpoint
CREATE TYPE "public"."direction" AS ENUM('inbound', 'outbound');--> statement-breakpoint
CREATE TYPE "public"."receipt_kind" AS ENUM('delivered', 'read');--> statement-breakpoint
CREATE TYPE "public"."organization_category" AS ENUM('employer', 'club', 'insurer', 'other');--> statement-breakpoint
CREATE TYPE "public"."organization_event_type" AS ENUM('connection.created', 'connection.revoked', 'message.received', 'message.read', 'message.unread');--> statement-breakpoint
CREATE TYPE "public"."feedback_category" AS ENUM('question', 'idea', 'problem');--> statement-breakpoint
CREATE TYPE "public"."locale" AS ENUM('en', 'de');--> statement-breakpoint
CREATE TABLE "access_tokens" (
	"token_hash" "bytea" PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "access_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "auth_users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"profile_id" uuid NOT NULL,
	"email" text NOT NULL,
	"pin_hash" "bytea",
	"has_pin" boolean GENERATED ALWAYS AS (pin_hash is not null) STORED NOT NULL,
	"pin_reset_effective_at" timestamp (3) with time zone,
	CONSTRAINT "auth_users_profile" UNIQUE("profile_id"),
	CONSTRAINT "auth_users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "auth_users" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "challenges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"locale" "locale" NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "challenges" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "pending_mails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"encrypted_mail" "bytea" NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "pending_mails" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"encrypted_token" "bytea" NOT NULL,
	"platform" "platform" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "push_tokens" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"device_name" text,
	"refresh_token_hash" "bytea" NOT NULL,
	"replaced_refresh_token_hash" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_refresh_token" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_replaced_refresh_token" UNIQUE("replaced_refresh_token_hash")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "connections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"organization_id" uuid NOT NULL,
	"member_reference" text NOT NULL,
	"display_name" text NOT NULL,
	"status" "connection_status" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone,
	CONSTRAINT "connections_parties" UNIQUE("id","profile_id","organization_id")
);
--> statement-breakpoint
ALTER TABLE "connections" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"member_reference" text NOT NULL,
	"code_hash" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"redeemed_at" timestamp (3) with time zone,
	"redeemed_by" uuid,
	CONSTRAINT "invitations_code" UNIQUE("code_hash")
);
--> statement-breakpoint
ALTER TABLE "invitations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "file_tombstones" (
	"storage_path" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "file_tombstones" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid,
	"organization_id" uuid,
	"storage_path" text NOT NULL,
	"mime_type" "mime_type" NOT NULL,
	"size_bytes" integer NOT NULL,
	"sha256" text NOT NULL,
	"wrapped_key" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"is_cleanup_candidate" boolean DEFAULT true NOT NULL,
	CONSTRAINT "files_one_uploader" CHECK (num_nonnulls(profile_id, organization_id) = 1)
);
--> statement-breakpoint
ALTER TABLE "files" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "attachments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"organization_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"file_id" uuid NOT NULL
);
--> statement-breakpoint
ALTER TABLE "attachments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"organization_id" uuid NOT NULL,
	"connection_id" uuid NOT NULL,
	"direction" "direction" NOT NULL,
	"encrypted_content" "bytea" NOT NULL,
	"size_bytes" integer DEFAULT 0 NOT NULL,
	"in_reply_to_id" uuid,
	"reply_due_on" date,
	"delivered_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone,
	"replied_at" timestamp (3) with time zone,
	"reply_dismissed" boolean DEFAULT false NOT NULL,
	"folder_id" uuid,
	"deleted_by_member" boolean DEFAULT false NOT NULL,
	"change_sequence" bigint NOT NULL,
	CONSTRAINT "messages_parties" UNIQUE("id","profile_id","organization_id")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"profile_id" uuid NOT NULL,
	"organization_id" uuid NOT NULL,
	"message_id" uuid NOT NULL,
	"kind" "receipt_kind" NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"payload_hash" text NOT NULL,
	"encrypted_signature" "bytea" NOT NULL,
	CONSTRAINT "receipts_one_per_kind" UNIQUE("message_id","kind")
);
--> statement-breakpoint
ALTER TABLE "receipts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "api_keys" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"token_hash" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "api_keys_token" UNIQUE("token_hash")
);
--> statement-breakpoint
ALTER TABLE "api_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "organization_counters" (
	"organization_id" uuid PRIMARY KEY NOT NULL,
	"event_sequence" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "organization_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "organization_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"organization_id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"event_sequence" bigint NOT NULL,
	"type" "organization_event_type" NOT NULL,
	"data" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "organization_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "organizations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"category" "organization_category" NOT NULL,
	"logo" "bytea",
	"logo_mime_type" text,
	"logo_path" text GENERATED ALWAYS AS ('/organizations/' || id::text || '/logo?version=' || left(md5(logo), 8)) STORED,
	"contact_email" text,
	"locale" "locale" DEFAULT 'de' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"suspended_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "organizations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "webhooks" (
	"organization_id" uuid PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"encrypted_secret" "bytea" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "webhooks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"category" "feedback_category" NOT NULL,
	"encrypted_text" "bytea" NOT NULL,
	"app_version" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "feedback_profile_id_id_pk" PRIMARY KEY("profile_id","id")
);
--> statement-breakpoint
ALTER TABLE "feedback" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "folders" (
	"id" uuid NOT NULL,
	"profile_id" uuid NOT NULL,
	"encrypted_name" "bytea" NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "folders_profile_id_id_pk" PRIMARY KEY("profile_id","id")
);
--> statement-breakpoint
ALTER TABLE "folders" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "mailbox_counters" (
	"profile_id" uuid PRIMARY KEY NOT NULL,
	"change_sequence" bigint NOT NULL
);
--> statement-breakpoint
ALTER TABLE "mailbox_counters" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "profiles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"contact_email" text NOT NULL,
	"locale" "locale" NOT NULL,
	"push_enabled" boolean DEFAULT false NOT NULL,
	"terms_accepted_at" timestamp (3) with time zone,
	"last_unread_notice_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
ALTER TABLE "profiles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "key_fingerprints" (
	"key_name" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "key_fingerprints" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key_hash" "bytea" PRIMARY KEY NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "rate_limits" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "signing_keys" (
	"key_id" text PRIMARY KEY NOT NULL,
	"public_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "signing_keys" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "usage_events" (
	"hour" timestamp (3) with time zone NOT NULL,
	"name" text NOT NULL,
	"app_version" text NOT NULL,
	"platform" "platform" NOT NULL,
	"event_count" bigint NOT NULL,
	CONSTRAINT "usage_events_hour_name_app_version_platform_pk" PRIMARY KEY("hour","name","app_version","platform")
);
--> statement-breakpoint
ALTER TABLE "usage_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "access_tokens" ADD CONSTRAINT "access_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_users" ADD CONSTRAINT "auth_users_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_mails" ADD CONSTRAINT "pending_mails_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "connections" ADD CONSTRAINT "connections_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_redeemed_by_profiles_id_fk" FOREIGN KEY ("redeemed_by") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE restrict ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "attachments" ADD CONSTRAINT "attachments_message" FOREIGN KEY ("message_id","profile_id","organization_id") REFERENCES "public"."messages"("id","profile_id","organization_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_connection" FOREIGN KEY ("connection_id","profile_id","organization_id") REFERENCES "public"."connections"("id","profile_id","organization_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_in_reply_to" FOREIGN KEY ("in_reply_to_id","profile_id","organization_id") REFERENCES "public"."messages"("id","profile_id","organization_id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_folder" FOREIGN KEY ("profile_id","folder_id") REFERENCES "public"."folders"("profile_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_message" FOREIGN KEY ("message_id","profile_id","organization_id") REFERENCES "public"."messages"("id","profile_id","organization_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "api_keys" ADD CONSTRAINT "api_keys_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organization_counters" ADD CONSTRAINT "organization_counters_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organization_events" ADD CONSTRAINT "organization_events_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "organization_events" ADD CONSTRAINT "organization_events_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "webhooks" ADD CONSTRAINT "webhooks_organization_id_organizations_id_fk" FOREIGN KEY ("organization_id") REFERENCES "public"."organizations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "folders" ADD CONSTRAINT "folders_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mailbox_counters" ADD CONSTRAINT "mailbox_counters_profile_id_profiles_id_fk" FOREIGN KEY ("profile_id") REFERENCES "public"."profiles"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "access_tokens_session_id_index" ON "access_tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "access_tokens_expires_at_index" ON "access_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "challenges_email_index" ON "challenges" USING btree ("email");--> statement-breakpoint
CREATE INDEX "pending_mails_profile_id_index" ON "pending_mails" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "push_tokens_profile_id_index" ON "push_tokens" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "sessions_profile_id_index" ON "sessions" USING btree ("profile_id");--> statement-breakpoint
CREATE INDEX "sessions_expires_at_index" ON "sessions" USING btree ("expires_at");--> statement-breakpoint
CREATE UNIQUE INDEX "connections_active_profile" ON "connections" USING btree ("profile_id","organization_id") WHERE status = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "connections_active_reference" ON "connections" USING btree ("organization_id","member_reference") WHERE status = 'active';--> statement-breakpoint
CREATE INDEX "connections_profile_id_organization_id_index" ON "connections" USING btree ("profile_id","organization_id");--> statement-breakpoint
CREATE INDEX "connections_organization_id_member_reference_index" ON "connections" USING btree ("organization_id","member_reference");--> statement-breakpoint
CREATE INDEX "connections_organization_id_created_at_id_index" ON "connections" USING btree ("organization_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invitations_organization_id_member_reference_index" ON "invitations" USING btree ("organization_id","member_reference");--> statement-breakpoint
CREATE INDEX "invitations_organization_id_created_at_id_index" ON "invitations" USING btree ("organization_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invitations_redeemed_by_index" ON "invitations" USING btree ("redeemed_by");--> statement-breakpoint
CREATE INDEX "invitations_expires_at_index" ON "invitations" USING btree ("expires_at") WHERE redeemed_at is null;--> statement-breakpoint
CREATE INDEX "files_profile_id_created_at_index" ON "files" USING btree ("profile_id","created_at") WHERE profile_id is not null;--> statement-breakpoint
CREATE INDEX "files_cleanup_candidates" ON "files" USING btree ("created_at") WHERE is_cleanup_candidate;--> statement-breakpoint
CREATE INDEX "attachments_message_id_index" ON "attachments" USING btree ("message_id");--> statement-breakpoint
CREATE INDEX "attachments_file_id_profile_id_index" ON "attachments" USING btree ("file_id","profile_id");--> statement-breakpoint
CREATE INDEX "messages_feed" ON "messages" USING btree ("profile_id","change_sequence","id");--> statement-breakpoint
CREATE INDEX "messages_storage_usage" ON "messages" USING btree ("profile_id","size_bytes") WHERE not deleted_by_member;--> statement-breakpoint
CREATE INDEX "messages_organization_id_delivered_at_id_index" ON "messages" USING btree ("organization_id","delivered_at","id");--> statement-breakpoint
CREATE INDEX "messages_connection_id_delivered_at_index" ON "messages" USING btree ("connection_id","delivered_at");--> statement-breakpoint
CREATE INDEX "messages_in_reply_to_id_index" ON "messages" USING btree ("in_reply_to_id") WHERE in_reply_to_id is not null;--> statement-breakpoint
CREATE INDEX "messages_folder_id_index" ON "messages" USING btree ("folder_id") WHERE folder_id is not null;--> statement-breakpoint
CREATE INDEX "messages_outbound" ON "messages" USING btree ("organization_id","delivered_at","id") WHERE direction = 'outbound';--> statement-breakpoint
CREATE INDEX "messages_outbound_unread" ON "messages" USING btree ("organization_id","delivered_at","id") WHERE direction = 'outbound' and read_at is null;--> statement-breakpoint
CREATE INDEX "messages_unread" ON "messages" USING btree ("organization_id","delivered_at","id") WHERE read_at is null;--> statement-breakpoint
CREATE INDEX "messages_read" ON "messages" USING btree ("organization_id","delivered_at","id") WHERE read_at is not null;--> statement-breakpoint
CREATE INDEX "api_keys_organization_id_index" ON "api_keys" USING btree ("organization_id");--> statement-breakpoint
CREATE UNIQUE INDEX "organization_events_feed" ON "organization_events" USING btree ("organization_id","event_sequence");--> statement-breakpoint
CREATE INDEX "organization_events_profile_id_index" ON "organization_events" USING btree ("profile_id");--> statement-breakpoint
CREATE POLICY "member_rows" ON "auth_users" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "push_tokens" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "sessions" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "connections" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "organization_rows" ON "connections" AS PERMISSIVE FOR ALL TO "siegelpost_organization" USING (organization_id = (select nullif(current_setting('app.organization_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "organization_rows" ON "invitations" AS PERMISSIVE FOR ALL TO "siegelpost_organization" USING (organization_id = (select nullif(current_setting('app.organization_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "files" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "organization_rows" ON "files" AS PERMISSIVE FOR ALL TO "siegelpost_organization" USING (organization_id = (select nullif(current_setting('app.organization_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "attached_rows" ON "files" AS PERMISSIVE FOR SELECT TO "siegelpost_member", "siegelpost_organization" USING (exists (select from attachments where attachments.file_id = files.id));--> statement-breakpoint
CREATE POLICY "member_rows" ON "attachments" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "organization_rows" ON "attachments" AS PERMISSIVE FOR ALL TO "siegelpost_organization" USING (organization_id = (select nullif(current_setting('app.organization_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "messages" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "organization_rows" ON "messages" AS PERMISSIVE FOR ALL TO "siegelpost_organization" USING (organization_id = (select nullif(current_setting('app.organization_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_direction" ON "messages" AS RESTRICTIVE FOR INSERT TO "siegelpost_member" WITH CHECK (direction = 'outbound');--> statement-breakpoint
CREATE POLICY "organization_direction" ON "messages" AS RESTRICTIVE FOR INSERT TO "siegelpost_organization" WITH CHECK (direction = 'inbound');--> statement-breakpoint
CREATE POLICY "member_rows" ON "receipts" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "organization_rows" ON "receipts" AS PERMISSIVE FOR ALL TO "siegelpost_organization" USING (organization_id = (select nullif(current_setting('app.organization_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "organization_events" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "organization_rows" ON "organization_events" AS PERMISSIVE FOR ALL TO "siegelpost_organization" USING (organization_id = (select nullif(current_setting('app.organization_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "organizations" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (exists (select from connections where connections.organization_id = organizations.id));--> statement-breakpoint
CREATE POLICY "organization_rows" ON "organizations" AS PERMISSIVE FOR ALL TO "siegelpost_organization" USING (id = (select nullif(current_setting('app.organization_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "organization_rows" ON "webhooks" AS PERMISSIVE FOR ALL TO "siegelpost_organization" USING (organization_id = (select nullif(current_setting('app.organization_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "feedback" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "folders" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (profile_id = (select nullif(current_setting('app.profile_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "member_rows" ON "profiles" AS PERMISSIVE FOR ALL TO "siegelpost_member" USING (id = (select nullif(current_setting('app.profile_id', true), '')::uuid));